"""Reasons why a whole roster cannot be parsed."""

MAX_ROW_COUNT = 5_000
# These two bound the CPU time of a parse. The contact text is what is searched for names and
# addresses: their columns, and every cell without a column name.
MAX_UNNAMED_CELL_COUNT = 25_000
MAX_CONTACT_TEXT_BYTES = 250 * 1024


class UnsupportedFileError(ValueError):
    def __init__(self) -> None:
        super().__init__("data must be CSV or plain text in UTF-8, UTF-16 or Windows-1252")


class TooManyRowsError(ValueError):
    def __init__(self) -> None:
        super().__init__(f"text must have at most {MAX_ROW_COUNT} rows")


class TooManyUnnamedCellsError(ValueError):
    def __init__(self, cell_count: int) -> None:
        super().__init__(
            f"text must have at most {MAX_UNNAMED_CELL_COUNT} cells without a column name, "
            f"got {cell_count}"
        )


class ContactTextTooLargeError(ValueError):
    def __init__(self, byte_count: int) -> None:
        super().__init__(
            f"text must have at most {MAX_CONTACT_TEXT_BYTES} bytes of names and addresses, "
            f"got {byte_count}"
        )


class UnclosedQuoteError(ValueError):
    def __init__(self, line_number: int) -> None:
        super().__init__(f"the quoted field on line {line_number} has no closing quote")
        self.line_number = line_number
