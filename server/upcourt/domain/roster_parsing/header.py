"""Reads the rows of a table by the column names in its header."""

import re
from dataclasses import dataclass

from upcourt.domain.names import normalize_name
from upcourt.domain.roster_parsing.contacts import Contact, parse_contacts

# An Outlook export has about 90.
MAX_COLUMN_COUNT = 300
# Longer than any match of the patterns below.
MAX_LABEL_LENGTH = 50
# Punctuation, and a remark such as "(optional)".
LABEL_NOISE_PATTERN = re.compile(r"\([^()]*\)|[\W_]")
# The patterns below match a column name without its case, accents and noise.
PERSON = "(player|member|participant|contact|your)s?"
FULL_NAME_PATTERN = re.compile(f"({PERSON})?(full|display)name|{PERSON}names?|nombrecompleto")
FIRST_NAME_PATTERN = re.compile(f"({PERSON})?(first|given|fore)names?|first|vorname|prenom")
LAST_NAME_PATTERN = re.compile(
    f"({PERSON})?(last|family|sur)name|last|nachname|apellidos?|cognome|nomdefamille"
)
# The full name, or the remaining part beside a first name or last name column.
NAME_PATTERN = re.compile("names?((and)?emails?)?|nombre|nom|nome|naam|namn")
PERSON_PATTERN = re.compile(f"{PERSON}|who|.{{1,30}}your(full)?name|jugador(es)?|spieler|joueurs?")
EMAIL_PATTERN = re.compile(
    f"({PERSON}|primary|home|work|adresse)?e?mails?[0-9]?(address(es)?|adresse|value)?[0-9]?"
    "|correo(electronico)?|courriel"
)
PLACEHOLDER_PATTERN = re.compile(r"\W*|#?n/?a|none|null|no( e-?mail)?|unknown|tb[acd]", re.I)


@dataclass(frozen=True, slots=True)
class Header:
    name_indexes: list[int]
    email_indexes: list[int]

    @property
    def column_count(self) -> int:
        return len(self.name_indexes) + len(self.email_indexes)

    def select_contact_cells(self, cells: list[str]) -> list[str]:
        """Return the joined name cells, followed by each cell that can hold the address."""
        name_cells = _select_cells(cells, self.name_indexes)
        if self.email_indexes:
            email_cells = _select_cells(cells, self.email_indexes)
        else:
            email_cells = [cell for cell in cells if "@" in cell and cell not in name_cells]
        return [" ".join(name_cells), *email_cells]

    def read_contact(self, cells: list[str]) -> Contact:
        name_text, *email_cells = self.select_contact_cells(cells)
        contact = next(iter(parse_contacts(name_text)), Contact("", ""))
        for cell in email_cells:
            if not PLACEHOLDER_PATTERN.fullmatch(cell):
                return Contact(contact.name, _extract_address(cell))
        return contact


def parse_header(cells: list[str]) -> Header | None:
    """Return None unless `cells` name a name column or an email column."""
    if len(cells) > MAX_COLUMN_COUNT:
        return None
    labels = [
        normalize_name(LABEL_NOISE_PATTERN.sub("", cell)[:MAX_LABEL_LENGTH]) for cell in cells
    ]

    def find_indexes(pattern: re.Pattern[str]) -> list[int]:
        return [index for index, label in enumerate(labels) if pattern.fullmatch(label)]

    first_name = find_indexes(FIRST_NAME_PATTERN)[:1]
    last_name = find_indexes(LAST_NAME_PATTERN)[:1]
    name = [] if first_name and last_name else find_indexes(NAME_PATTERN)[:1]
    name_indexes = (
        find_indexes(FULL_NAME_PATTERN)[:1]
        or first_name + name + last_name
        or find_indexes(PERSON_PATTERN)[:1]
    )
    email_indexes = find_indexes(EMAIL_PATTERN)
    return Header(name_indexes, email_indexes) if name_indexes or email_indexes else None


def _select_cells(cells: list[str], indexes: list[int]) -> list[str]:
    return [cells[index] for index in indexes if index < len(cells) and cells[index]]


def _extract_address(cell: str) -> str:
    """Return the first address, or all of a `cell` such as "ana ruiz@example.com" for rejection."""
    contacts = parse_contacts(cell)
    if contacts and contacts[0].address and ("<" in cell or not contacts[0].name):
        return contacts[0].address
    return cell
