"""Finds names and email addresses in the text of one cell."""

import re
import unicodedata
from dataclasses import dataclass
from email.utils import getaddresses

# Excludes comments and groups, which getaddresses parses with unbounded recursion.
RECIPIENT_LIST_PATTERN = re.compile(r"[^():]*>")
# The lookbehind starts a match only at the start of a word, which keeps the search linear.
ADDRESS_CHARACTER = r"""[^\s<>()\[\],;:"“”]"""
ADDRESS_PATTERN = re.compile(
    rf"(?:mailto:)?(?<!{ADDRESS_CHARACTER})({ADDRESS_CHARACTER}+@{ADDRESS_CHARACTER}*)"
)
# "ana.example.com" or "ana @example.com".
MISTYPED_ADDRESS_PATTERN = re.compile(r"\w ?@ ?\w+\.\w|\w\.(?:com|net|org|co\.uk)$")
LIST_MARKER_PATTERN = re.compile(r"^(?:#?\d{1,4}(?: ?[.):-] ?| |\ufe0f?\u20e3 ?)|[-–*•·] ?)")
PHONE_NUMBER_PATTERN = re.compile(r"[+(]{0,2}\d[\d ()./-]{6,20}\d\)?")
EMOJI_PATTERN = re.compile("[\u2600-\u27bf\u2b50\U0001f000-\U0001faff][\ufe0f\u200d]*")
NAME_PADDING = ' ,;:-–—<>[]"“”*~@'
# Far above any valid name. Normalizing a run of combining marks takes quadratic time.
MAX_NAME_TEXT_LENGTH = 200
# Google Contacts joins the addresses of one person with this.
ALTERNATIVE_SEPARATOR = ":::"


@dataclass(frozen=True, slots=True)
class Contact:
    """Either field can be empty. `address` has not been validated."""

    name: str
    address: str


def parse_contacts(cell: str) -> list[Contact]:
    """Parse "Ana <a@example.com>, Ben <b@example.com>", "Ana - a@example.com" or "Ana"."""
    cell = cell.partition(ALTERNATIVE_SEPARATOR)[0].strip(" ,;")
    if RECIPIENT_LIST_PATTERN.fullmatch(cell):
        recipients = getaddresses([cell.replace(";", ",")])
        if all("@" in address for _, address in recipients):
            return [Contact(clean_name(name), address) for name, address in recipients]

    parts = ADDRESS_PATTERN.split(cell)
    names = [clean_name(part) for part in parts[::2]]
    addresses = [part.strip(".'") for part in parts[1::2]]
    if not addresses and MISTYPED_ADDRESS_PATTERN.search(cell):
        return [Contact("", cell)]
    if len(addresses) == 1:
        return [Contact(names[0] or names[1], addresses[0])]
    pairs = zip(names, [*addresses, ""], strict=True)
    return [Contact(name, address) for name, address in pairs if name or address]


def clean_name(text: str) -> str:
    """Remove list markers, phone numbers and emoji. Return "" if no name remains."""
    text = EMOJI_PATTERN.sub("", PHONE_NUMBER_PATTERN.sub("", text)).strip()
    text = LIST_MARKER_PATTERN.sub("", text)
    name = " ".join(text.lstrip(NAME_PADDING + ")").rstrip(NAME_PADDING + "(").split())
    if name.startswith("'") and name.endswith("'"):
        name = name.strip("' ")
    has_letter = any(character.isalpha() for character in name)
    # Mail apps repeat the address as the name of an unnamed recipient.
    if not has_letter or ADDRESS_PATTERN.search(name):
        return ""
    return unicodedata.normalize("NFC", name[:MAX_NAME_TEXT_LENGTH])
