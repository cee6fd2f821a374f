"""Reads a row whose columns have no names."""

import re

from upcourt.domain.roster_parsing.contacts import Contact, parse_contacts

# Between the partners of a pair, or the items of a numbered list on one line.
NAME_SEPARATOR_PATTERN = re.compile(r" (?:[&/+]|and|\d{1,3}[.)]) ")
LETTER_PATTERN = re.compile(r"[^\W\d]")


def infer_contacts(cells: list[str], *, is_only_row: bool) -> list[Contact]:
    """Return one contact if `cells` are the columns of one person, else one per listed person."""
    cells = [cell for cell in cells if LETTER_PATTERN.search(cell)]
    if not any("@" in cell for cell in cells):
        parts = [part for cell in cells for part in NAME_SEPARATOR_PATTERN.split(cell)]
        if len(parts) > len(cells):
            return _parse_cells(parts)

    contacts = _parse_cells(cells)
    names = [contact.name for contact in contacts if contact.name]
    addresses = [contact.address for contact in contacts if contact.address]
    starts_with_first_name = len(names) > 1 and " " not in names[0]
    name = " ".join(names[: 2 if starts_with_first_name else 1])
    has_other_names = name != " ".join(names)
    is_list = is_only_row or any(contact.name and contact.address for contact in contacts)
    if len(addresses) == 1 and not (is_list and has_other_names):
        return [Contact(name, addresses[0])]
    if not addresses and not is_only_row and not has_other_names:
        return [Contact(name, "")]
    return _pair_names_with_addresses(contacts)


def _parse_cells(cells: list[str]) -> list[Contact]:
    return [contact for cell in cells for contact in parse_contacts(cell)]


def _pair_names_with_addresses(contacts: list[Contact]) -> list[Contact]:
    """Give each unnamed address to the name directly before it."""
    paired: list[Contact] = []
    for contact in contacts:
        if not contact.name and paired and not paired[-1].address:
            paired[-1] = Contact(paired[-1].name, contact.address)
        else:
            paired.append(contact)
    return paired
