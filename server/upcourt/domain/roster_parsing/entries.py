"""Parses a roster: a CSV export, cells from a spreadsheet, email recipients or a list of names."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice, takewhile

from upcourt.domain.roster_parsing.contacts import ADDRESS_PATTERN, LIST_MARKER_PATTERN, Contact
from upcourt.domain.roster_parsing.errors import (
    MAX_CONTACT_TEXT_BYTES,
    MAX_ROW_COUNT,
    MAX_UNNAMED_CELL_COUNT,
    ContactTextTooLargeError,
    TooManyRowsError,
    TooManyUnnamedCellsError,
)
from upcourt.domain.roster_parsing.header import Header, parse_header
from upcourt.domain.roster_parsing.headerless import infer_contacts
from upcourt.domain.roster_parsing.rows import MAX_PREAMBLE_ROW_COUNT, Row, split_rows

# "Tuesday ladder 2027", "Who is in?", "Total: 16" or "# exported", as opposed to a name.
REMARK_PATTERN = re.compile(r"[:?!]|\d{4}|^#|^sep=|^totals?\b", re.IGNORECASE)
EMPTY_CONTACT = Contact("", "")


@dataclass(frozen=True, slots=True)
class RosterEntry:
    """`name` and `address` are both empty for a row that describes no person."""

    row: Row
    name: str
    address: str


def parse_roster(text: str) -> list[RosterEntry]:
    """Return at least one entry for each non-empty row below the header, if there is one."""
    rows = split_rows(text)
    if found := _find_header(rows):
        header_index, header = found
        header_cells = rows[header_index].cells
        data_rows = [row for row in rows[header_index + 1 :] if row.cells != header_cells]
        iterator = _iterate_table(data_rows, header, len(header_cells))
    else:
        iterator = _iterate_list(rows)
    entries = list(islice(iterator, MAX_ROW_COUNT + 1))
    if len(entries) > MAX_ROW_COUNT:
        raise TooManyRowsError
    return entries


def _find_header(rows: list[Row]) -> tuple[int, Header] | None:
    """A title such as "Players" also parses as a header, so the row with most columns wins."""
    preamble = takewhile(lambda row: not _has_address(row), rows[:MAX_PREAMBLE_ROW_COUNT])
    candidates = [
        (index, header)
        for index, row in enumerate(preamble)
        if (index == 0 or not _is_subheading(row)) and (header := parse_header(row.cells))
    ]
    return max(candidates, key=lambda candidate: candidate[1].column_count, default=None)


def _iterate_table(rows: list[Row], header: Header, cell_count: int) -> Iterator[RosterEntry]:
    if cell_count == 1:
        yield from _iterate_list(rows)
        return
    _check_unnamed_cell_count([row for row in rows if _is_misaligned(row, cell_count)])
    _check_contact_text_size(
        row.cells if _is_misaligned(row, cell_count) else header.select_contact_cells(row.cells)
        for row in rows
    )
    for row in rows:
        if _is_misaligned(row, cell_count):
            yield from _build_entries(row, infer_contacts(row.cells, is_only_row=False))
        else:
            yield from _build_entries(row, [header.read_contact(row.cells)])


def _iterate_list(rows: list[Row]) -> Iterator[RosterEntry]:
    _check_unnamed_cell_count(rows)
    _check_contact_text_size(row.cells for row in rows)
    rows = _join_alternating_rows(rows)
    title_count = _count_title_rows(rows)
    for index, row in enumerate(rows):
        is_title = index < title_count or _is_subheading(row)
        if is_title and not _has_address(row):
            yield from _build_entries(row, [])
        else:
            yield from _build_entries(row, infer_contacts(row.cells, is_only_row=len(rows) == 1))


def _join_alternating_rows(rows: list[Row]) -> list[Row]:
    """Join the rows in pairs if every name is followed by a row with only an address."""
    name_rows, address_rows = rows[::2], rows[1::2]
    is_alternating = (
        len(name_rows) == len(address_rows) > 1
        and not any(map(_has_address, name_rows))
        and all(ADDRESS_PATTERN.fullmatch(" ".join(row.cells)) for row in address_rows)
    )
    if not is_alternating:
        return rows
    return [
        Row(name_row.line_number, name_row.cells + address_row.cells)
        for name_row, address_row in zip(name_rows, address_rows, strict=True)
    ]


def _count_title_rows(rows: list[Row]) -> int:
    """Count the rows above the first item, if most rows are numbered or bulleted items."""
    indexes = [index for index, row in enumerate(rows) if LIST_MARKER_PATTERN.match(row.cells[0])]
    return indexes[0] if len(indexes) > len(rows) / 2 else 0


def _build_entries(row: Row, contacts: list[Contact]) -> Iterator[RosterEntry]:
    for contact in contacts or [EMPTY_CONTACT]:
        is_remark = not contact.address and REMARK_PATTERN.search(contact.name)
        yield RosterEntry(row, "" if is_remark else contact.name, contact.address)


def _check_unnamed_cell_count(rows: list[Row]) -> None:
    cell_count = sum(len(row.cells) - row.cells.count("") for row in rows)
    if cell_count > MAX_UNNAMED_CELL_COUNT:
        raise TooManyUnnamedCellsError(cell_count)


def _check_contact_text_size(cells_by_row: Iterable[list[str]]) -> None:
    byte_count = sum(len("".join(cells).encode()) for cells in cells_by_row)
    if byte_count > MAX_CONTACT_TEXT_BYTES:
        raise ContactTextTooLargeError(byte_count)


def _is_misaligned(row: Row, header_cell_count: int) -> bool:
    return any(row.cells[header_cell_count:]) or len(row.cells) == 1


def _is_subheading(row: Row) -> bool:
    return row.cells[-1].endswith(":")


def _has_address(row: Row) -> bool:
    return any("@" in cell for cell in row.cells)
