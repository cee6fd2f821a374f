"""Splits text into rows and cells."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from upcourt.domain.roster_parsing.errors import (
    MAX_ROW_COUNT,
    TooManyRowsError,
    UnclosedQuoteError,
    UnsupportedFileError,
)

# The first one wins a tie, because a comma also occurs inside names.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 64 * 1024
# Title rows and the header.
MAX_PREAMBLE_ROW_COUNT = 20
# Byte order marks, and the zero-width and direction marks that chat apps insert.
INVISIBLE_PATTERN = re.compile("[\ufeff\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]")
# "To: " from an email, or "[09/01/2027, 18:02] Zoe: " from a chat.
LINE_PREFIX_PATTERN = re.compile(r"^(?:to|b?cc|\[\d[^\]\n]{4,30}\] [^:\n]{1,40}): ", re.I | re.M)
WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    cells: list[str]


def split_rows(text: str) -> list[Row]:
    """Return the non-empty rows of `text`, with trimmed cells."""
    text = LINE_PREFIX_PATTERN.sub("", INVISIBLE_PATTERN.sub("", text)).rstrip()
    max_count = MAX_PREAMBLE_ROW_COUNT + MAX_ROW_COUNT
    try:
        rows = list(islice(_iterate_rows(text), max_count + 1))
    except csv.Error as error:
        raise UnsupportedFileError from error
    if len(rows) > max_count:
        raise TooManyRowsError
    return rows


def _select_delimiter(text: str) -> str:
    """Return the delimiter that most lines contain. csv.Sniffer fails on title rows."""
    lines = re.sub(r'"[^"]*"', "", text[:DELIMITER_SAMPLE_LENGTH]).splitlines()
    return max(DELIMITERS, key=lambda delimiter: sum(delimiter in line for line in lines))


def _iterate_rows(text: str) -> Iterator[Row]:
    # Only a field without a closing quote can end with this suffix.
    end_marker = "\n\x1f"
    stream = io.StringIO(text + end_marker, newline=None)
    reader = csv.reader(stream, delimiter=_select_delimiter(text), skipinitialspace=True)
    line_number = 1
    for fields in reader:
        if fields and fields[-1].endswith(end_marker):
            raise UnclosedQuoteError(line_number)
        if len(fields) > MAX_ROW_COUNT:
            raise TooManyRowsError
        if any(fields) and any(cells := _trim_fields(fields)):
            yield Row(line_number, cells)
        line_number = reader.line_num + 1


def _trim_fields(fields: list[str]) -> list[str]:
    return [field and WHITESPACE_PATTERN.sub(" ", field).strip() for field in fields]
