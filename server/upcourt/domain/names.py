"""Alphabetical order of member names."""

import unicodedata

# Unicode defines no decomposition for letters with a stroke.
STROKED_LETTERS = str.maketrans("øłđħ", "oldh")


def normalize_name(name: str) -> str:
    """Return a sort key for `name` that ignores case, accents and the style of apostrophes."""
    if name.isascii():
        return name.lower()
    # Per character, because normalizing a run of combining marks takes quadratic time.
    decomposed = "".join(unicodedata.normalize("NFKD", character) for character in name)
    folded = decomposed.casefold().translate(STROKED_LETTERS).replace("’", "'")
    return "".join(character for character in folded if not unicodedata.combining(character))
