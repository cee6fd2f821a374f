"""Member names as people outside the group see them."""

import re

from upcourt.services.accounts.deletion import FORMER_MEMBER_NAME

# A display name can be an email address, or have the form "ana.ruiz" or "Ruiz, Ana".
EMAIL_DOMAIN = re.compile(r"(?<=\S)@\S+")
NAME_SUFFIX = re.compile(r"[,\s]+[JS]n?r\.?$", re.IGNORECASE)
SURNAME_FIRST = re.compile(r"^([^,]+),(.+)")
NAME_WORD = re.compile(r"[^\W_][^\s._,]*")
MAX_INITIAL_COUNT = 2


def abbreviate_name(display_name: str) -> str:
    """Return the first name and the last initial of `display_name`, such as "Marco B."."""
    if display_name == FORMER_MEMBER_NAME:
        return display_name
    name = EMAIL_DOMAIN.sub("", display_name)
    name = NAME_SUFFIX.sub("", name)
    name = SURNAME_FIRST.sub(r"\2 \1", name)
    first_name, *other_words = _move_uppercase_surname_last(NAME_WORD.findall(name) or ["Player"])
    return f"{first_name} {other_words[-1][0].upper()}." if other_words else first_name


def _move_uppercase_surname_last(words: list[str]) -> list[str]:
    """Reorder "RUIZ Ana" or "de GAULLE Anne", the form of federations' ranking lists."""
    uppercase_indexes = [index for index, word in enumerate(words) if _ends_in_uppercase(word)]
    if not uppercase_indexes or words[0].istitle() or _ends_in_uppercase(words[-1]):
        return words
    split_index = uppercase_indexes[-1] + 1
    surname_words, first_name = words[:split_index], words[split_index]
    # "LI Na" and "AJ Smith" have the same form, so either word can be the surname.
    if sum(map(str.isalpha, "".join(surname_words))) <= MAX_INITIAL_COUNT:
        return [f"{words[0][0]}.", words[-1]]
    return [first_name, *surname_words]


def _ends_in_uppercase(word: str) -> bool:
    """True for "RUIZ" and "McDONALD", false for the initial "R"."""
    letters = [character for character in word if character.isalpha()]
    return len(letters) > 1 and all(letter.isupper() for letter in letters[-2:])
