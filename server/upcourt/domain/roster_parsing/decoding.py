"""Converts an uploaded file to text."""

import re

from charset_normalizer import from_bytes

from upcourt.domain.roster_parsing.errors import UnsupportedFileError

# PDF, RTF, vCard, XML, HTML and JSON can decode as text; binary formats have control characters.
OTHER_FORMAT_PATTERN = re.compile(
    r"\A\s*(%PDF|BEGIN:VCARD|<\?xml|<!doctype|<html|<table|\[?\s{0,9}\{)|[\x00-\x08]", re.IGNORECASE
)


def decode_roster(data: bytes) -> str:
    match = from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None or OTHER_FORMAT_PATTERN.search(str(match)):
        raise UnsupportedFileError
    return str(match)
