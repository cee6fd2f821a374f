"""Member names as people outside the group see them."""

import re

from upcourt.services.accounts.deletion import FORMER_MEMBER_NAME

# A display name can be an email address, or have the form "ana.ruiz" or "Ruiz, Ana".
EMAIL_DOMAIN = re.compile(r"(?<=\S)@\S+")
NAME_SUFFIX = re.compile(r"[,\s]+[JS]n?r\.?$", re.IGNORECASE)
SURNAME_FIRST = re.compile(r"^([^,]+),(.+)")
NAME_WORD = re.compile(r"[^\W_][^\s._,]*")


def abbreviate_name(display_name: str) -> str:
    """Return the first name and the last initial of `display_name`, such as "Marco B."."""
    if display_name == FORMER_MEMBER_NAME:
        return display_name
    name = EMAIL_DOMAIN.sub("", display_name)
    name = NAME_SUFFIX.sub("", name)
    name = SURNAME_FIRST.sub(r"\2 \1", name)
    words: list[str] = NAME_WORD.findall(name)
    first_name, *other_words = words or ["Player"]
    return f"{first_name} {other_words[-1][0].upper()}." if other_words else first_name
