"""Alphabetical order of member names."""

import unicodedata

# Unicode defines no decomposition for letters with a stroke.
STROKED_LETTERS = str.maketrans("øłđħ", "oldh")


def normalize_name(name: str) -> str:
    """Return a sort key for `name` that ignores case, accents and the style of apostrophes."""
    name = name.replace("’", "'")
    decomposed = unicodedata.normalize("NFKD", name).casefold().translate(STROKED_LETTERS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))
