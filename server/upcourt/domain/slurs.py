"""Detects the words of slurs.txt in a text.

The list excludes every word that is also a name, or an everyday word in English, Spanish, French,
Italian, Dutch, German or Swedish. Reports and blocks cover those.
"""

import re
from importlib.resources import files

from upcourt.domain.names import normalize_name

WORD_PATTERN = re.compile(r"[^\W\d_]+")
SLURS = frozenset(
    normalize_name(files("upcourt.domain").joinpath("slurs.txt").read_text("utf-8")).split()
)


def contains_slur(text: str) -> bool:
    """Match whole words, ignoring case and accents."""
    return not SLURS.isdisjoint(WORD_PATTERN.findall(normalize_name(text)))
