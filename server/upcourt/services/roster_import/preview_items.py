"""Parses and validates a roster, without regard to any group."""

from upcourt.domain.names import normalize_name
from upcourt.domain.roster_parsing.decoding import decode_roster
from upcourt.domain.roster_parsing.entries import RosterEntry, parse_roster
from upcourt.domain.roster_parsing.errors import (
    MAX_CONTACT_TEXT_BYTES,
    MAX_ROW_COUNT,
    MAX_UNNAMED_CELL_COUNT,
    ContactTextTooLargeError,
    TooManyRowsError,
    TooManyUnnamedCellsError,
    UnclosedQuoteError,
    UnsupportedFileError,
)
from upcourt.errors import InvalidInputError
from upcourt.schemas.base import MAX_DISPLAY_NAME_LENGTH, normalize_email
from upcourt.schemas.roster_import import ImportPreviewItem, ImportStatus

MAX_EXCERPT_LENGTH = 80


def build_preview_items(source: bytes | str) -> list[ImportPreviewItem]:
    """`source` is the content of a file, or pasted text."""
    items = [_build_item(entry) for entry in _parse_source(source)]
    if not items:
        message = "We found no players in this list. It needs a name or an email on each line."
        raise InvalidInputError("empty_roster", message)
    return _reject_repeated_names(_merge_repeated_emails(items))


def _parse_source(source: bytes | str) -> list[RosterEntry]:
    try:
        return parse_roster(decode_roster(source) if isinstance(source, bytes) else source)
    except UnsupportedFileError as error:
        message = (
            "We can only read CSV and plain text. In Excel, Numbers or Google Sheets, open the "
            "File menu, choose Save As, Export or Download, and pick CSV (UTF-8). "
            "You can also paste the names instead."
        )
        raise InvalidInputError("unsupported_file", message) from error
    except TooManyRowsError as error:
        message = f"This list is too long. The limit is {MAX_ROW_COUNT:,} rows."
        raise InvalidInputError("too_many_rows", message) from error
    except TooManyUnnamedCellsError as error:
        message = (
            f"This list has more than {MAX_UNNAMED_CELL_COUNT:,} cells without a heading. "
            "Keep only the name and email columns, then try again."
        )
        raise InvalidInputError("too_many_cells", message) from error
    except ContactTextTooLargeError as error:
        message = (
            f"This list has more than {MAX_CONTACT_TEXT_BYTES // 1024} KB of names and email "
            "addresses. Keep only your players, then try again."
        )
        raise InvalidInputError("too_much_text", message) from error
    except UnclosedQuoteError as error:
        message = f"A quotation mark on line {error.line_number} is never closed. Please remove it."
        raise InvalidInputError("unclosed_quote", message) from error


def _build_item(entry: RosterEntry) -> ImportPreviewItem:
    if not entry.name and not entry.address:
        return _reject_entry(entry, "this doesn’t look like a name or an email address.")
    if len(entry.name) > MAX_DISPLAY_NAME_LENGTH:
        return _reject_entry(entry, f"a name can have up to {MAX_DISPLAY_NAME_LENGTH} characters.")
    try:
        email = normalize_email(entry.address) if entry.address else None
    except ValueError:
        address = _truncate_text(entry.address)
        return _reject_entry(entry, f"“{address}” isn’t a valid email address.")
    status = ImportStatus.INVITE if email else ImportStatus.GUEST
    return ImportPreviewItem(display_name=entry.name or None, email=email, status=status, note=None)


def _reject_entry(entry: RosterEntry, reason: str) -> ImportPreviewItem:
    text = entry.name or entry.address or ", ".join(filter(None, entry.row.cells))
    return ImportPreviewItem(
        display_name=_truncate_text(text),
        email=None,
        status=ImportStatus.UNREADABLE,
        note=f"Line {entry.row.line_number}: {reason}",
    )


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"


def _merge_repeated_emails(items: list[ImportPreviewItem]) -> list[ImportPreviewItem]:
    """Keep one item per address. Another person with that address, say a spouse, is a guest."""
    first_items: dict[str, ImportPreviewItem] = {}
    merged_items = []
    for item in items:
        first_item = first_items.setdefault(item.email, item) if item.email else item
        if first_item is item:
            merged_items.append(item)
        elif not first_item.display_name or not item.display_name:
            first_item.display_name = first_item.display_name or item.display_name
        elif normalize_name(item.display_name) != normalize_name(first_item.display_name):
            item.email, item.status = None, ImportStatus.GUEST
            item.note = f"Has the same email address as {first_item.display_name}."
            merged_items.append(item)
    return merged_items


def _reject_repeated_names(items: list[ImportPreviewItem]) -> list[ImportPreviewItem]:
    """A guest has only a name to be identified by, so it must be unique in the list."""
    names = {
        normalize_name(item.display_name) for item in items if item.email and item.display_name
    }
    for item in items:
        if item.status is ImportStatus.GUEST and item.display_name:
            name = normalize_name(item.display_name)
            if name in names:
                item.status = ImportStatus.UNREADABLE
                item.note = "Listed twice. If they are two people, add a surname or an initial."
            names.add(name)
    return items
