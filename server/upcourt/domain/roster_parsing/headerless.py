"""Reads a row whose columns have no names."""

from upcourt.domain.roster_parsing.contacts import Contact, parse_contacts


def infer_contacts(cells: list[str], *, is_only_row: bool) -> list[Contact]:
    """Return one contact if `cells` are the columns of one person, else one per listed person."""
    contacts = [contact for cell in cells if cell for contact in parse_contacts(cell)]
    if any(contact.name and contact.address for contact in contacts):
        return contacts

    names = [contact.name for contact in contacts if contact.name]
    addresses = [contact.address for contact in contacts if contact.address]
    starts_with_first_name = len(names) > 1 and " " not in names[0]
    name = " ".join(names[: 2 if starts_with_first_name else 1])
    has_other_names = name != " ".join(names)
    if len(addresses) == 1 and not (is_only_row and has_other_names):
        return [Contact(name, addresses[0])]
    if not addresses and not is_only_row and not has_other_names:
        return [Contact(name, "")]
    return _pair_names_with_addresses(contacts)


def _pair_names_with_addresses(contacts: list[Contact]) -> list[Contact]:
    """Give each address to the name directly before it."""
    paired: list[Contact] = []
    for contact in contacts:
        if contact.address and paired and not paired[-1].address:
            paired[-1] = Contact(paired[-1].name, contact.address)
        else:
            paired.append(contact)
    return paired
