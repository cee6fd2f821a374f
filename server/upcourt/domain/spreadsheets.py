"""CSV that a spreadsheet application opens without an import dialog."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from typing import Literal

Cell = str | int | float | None
DecimalSeparator = Literal[".", ","]

# Without it, Excel decodes the file with a legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# A spreadsheet may evaluate such text as a formula, a date or a number, even in quotes.
EVALUATED_TEXT = re.compile(
    r"""
    \s* [=+\-@]
    | \W* \d
    | (jan|feb|mar|apr|ma[iy]|ju[ln]|aug|sep|o[ck]t|nov|de[cz]) [a-z]* \W* \d  # "Jan 2"
    | (true|false) $
    """,
    re.IGNORECASE | re.VERBOSE,
)
# At four bytes a character, a file name stays under the usual limit of 255 bytes.
MAX_FILE_STEM_LENGTH = 50


def escape_text(text: str) -> str:
    """Return user-entered `text` as a cell value that stays text."""
    return f"'{text}" if EVALUATED_TEXT.match(text) else text


def format_csv(rows: Iterable[Sequence[Cell]], decimal_separator: DecimalSeparator) -> str:
    output = io.StringIO()
    # In a locale with a decimal comma, Excel splits columns at semicolons only.
    delimiter = ";" if decimal_separator == "," else ","
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow(
            str(cell).replace(".", decimal_separator) if isinstance(cell, float) else cell
            for cell in row
        )
    return BYTE_ORDER_MARK + output.getvalue()


def build_file_name(title: str, suffix: str) -> str:
    """Return a name such as "Winter-Ladder-results.csv" from the letters and digits of `title`."""
    words = re.findall(r"\w+", title[:MAX_FILE_STEM_LENGTH])
    return "-".join([*words, suffix]) + ".csv"
