from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.domain.hypothesis_settings import seeded_settings
from upcourt.domain.roster_parsing.entries import parse_roster
from upcourt.domain.roster_parsing.errors import (
    ContactTextTooLargeError,
    TooManyRowsError,
    UnclosedQuoteError,
)

ANA = ("Ana Muñoz", "ana@example.com")
BEN = ("Ben O'Hara", "ben@example.com")
NO_PERSON = ("", "")


def parse_pairs(text):
    return [(entry.name, entry.address) for entry in parse_roster(text)]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|", " , "])
@pytest.mark.parametrize(
    ("header", "row"),
    [
        ("Name,Email", "{first} {last},{email}"),
        (" E-MAIL ,full name", "{email},{first} {last}"),
        ("Players,\n,\nName,Email (optional)", "{first} {last},{email}\n,"),
        ("Surname,First Name,E-mail Address,E-mail 2 Address", "{last},{first},,{email}"),
        ("Vorname,Name,E-Mail-Adresse", "{first},{last},{email}"),
        ("Nombre,Apellidos,Correo electrónico", "{first},{last},{email}"),
        ("Team name,What is your name?,Reach you at", "Aces,{first} {last},{email}"),
        ("Name,E-mail 1 - Label,E-mail 1 - Value", "{first} {last},Home,{email} ::: x@example.org"),
        ("", "{first} {last},{email}"),
        ("", "{email},{first} {last}"),
        ("", "7,{first},{last},+44 7700 900123,{email},Advanced"),
    ],
)
def test_table_layout_is_recognized(header, row, delimiter):
    lines = [
        header,
        row.format(first="Ana", last="Muñoz", email="ana@example.com"),
        row.format(first="Ben", last="O'Hara", email="ben@example.com"),
    ]

    assert parse_pairs("\r\n".join(lines).replace(",", delimiter)) == [ANA, BEN]


@pytest.mark.parametrize(
    "text",
    [
        "Ana Muñoz <ana@example.com>, Ben O'Hara <ben@example.com>",
        '"Ana Muñoz" <ana@example.com>;\n"Ben O\'Hara" <ben@example.com>,',
        "Ana Muñoz, ana@example.com, Ben O'Hara, ben@example.com",
        "To: 'Ana Muñoz' <ana@example.com>\nCc: Ben O'Hara <ben@example.com>",
        "Ana, Muñoz <ana@example.com>\nBen, O'Hara <ben@example.com>",
        "Ana Muñoz\nana@example.com\nBen O'Hara\nben@example.com",
        "Name Email\nAna Muñoz ana@example.com\nBen O'Hara ben@example.com",
        "1. Ana Muñoz - ana@example.com\n2. Ben O'Hara (ben@example.com)",
        "ana@example.com Ana Muñoz\nBen O'Hara: mailto:ben@example.com",
    ],
)
def test_typed_names_are_paired_with_their_addresses(text):
    assert parse_pairs(text) == [ANA, BEN]


@pytest.mark.parametrize("separator", [" ", ", ", ";", "\n"])
def test_addresses_without_names_are_separate_entries(separator):
    text = separator.join(["ana@example.com", "ben@example.com"])

    assert parse_pairs(text) == [("", "ana@example.com"), ("", "ben@example.com")]


@pytest.mark.parametrize(
    "text",
    [
        "Ana Muñoz\n\nBen O'Hara\rCy",
        "Ana Muñoz, Ben O'Hara, Cy",
        "Ana Muñoz, Ben O'Hara,\nCy",
        "Ana Muñoz & Ben O'Hara\nCy",
        "[09/01/2027, 18:02] Zoe: 1. Ana Muñoz 2. Ben O'Hara 3. Cy",
        "Players:\n- Ana Muñoz\n• Ben O'Hara\n* Cy",
        "1.\u2060 \u2060Ana Muñoz 🎾\n2) Ben\u00a0O'Hara ✅\n3 Cy 07700 900123",
    ],
)
def test_name_list_gives_one_entry_per_name(text):
    assert parse_pairs(text) == [("Ana Muñoz", ""), ("Ben O'Hara", ""), ("Cy", "")]


@pytest.mark.parametrize(
    "text", ["Tuesday padel\n1. Ana\n2. Ben", "Who’s in?\nAna\nBen", "Ladder 2027\nAna\nBen"]
)
def test_title_of_a_list_is_not_a_person(text):
    assert parse_pairs(text) == [NO_PERSON, ("Ana", ""), ("Ben", "")]


def test_subheading_keeps_the_names_above_it():
    assert parse_pairs("Ana\nPlayers:\nBen") == [("Ana", ""), NO_PERSON, ("Ben", "")]


def test_quoted_name_keeps_its_comma():
    text = '"Muñoz, Ana" <ana@example.com>, Ben O\'Hara <ben@example.com>'

    assert parse_pairs(text) == [("Muñoz, Ana", "ana@example.com"), BEN]


@pytest.mark.parametrize("cell", ["", "-", "N/A", "no email"])
def test_placeholder_is_not_an_address(cell):
    assert parse_pairs(f"Name,Email\nAna,{cell}") == [("Ana", "")]


def test_address_with_a_space_is_not_shortened_to_another_address():
    assert parse_pairs("Name,Email\nAna,ana m@example.com") == [("Ana", "ana m@example.com")]


@pytest.mark.parametrize("address", ["ana.example.com", "ana @example.es"])
def test_mistyped_address_is_not_a_name(address):
    assert parse_pairs(f"Ana Muñoz, {address}") == [("Ana Muñoz", address)]


def test_unrelated_column_is_not_a_name():
    assert parse_pairs("Email,Notes\nana@example.com,paid") == [("", "ana@example.com")]


def test_unclosed_quote_reports_its_line():
    with pytest.raises(UnclosedQuoteError, match="line 2"):
        parse_roster('Ana\n"Ben\nCy')


def test_row_limit_excludes_the_header():
    assert len(parse_roster("Name\n" + "Ana\n" * 5_000)) == 5_000


@pytest.mark.parametrize("separator", ["\n", ","])
def test_more_than_5000_entries_are_rejected(separator):
    with pytest.raises(TooManyRowsError):
        parse_roster(separator.join(["Ana"] * 5_001))


@pytest.mark.parametrize("header", ["", "Name,Email", "Email,Name", "Notes,Name"])
def test_more_than_250_kb_of_contact_text_is_rejected(header):
    row = "<ana@example.com> " * 60 + ",Ana\n"

    with pytest.raises(ContactTextTooLargeError):
        parse_roster(f"{header}\n{row * 250}")


def test_5000_names_with_addresses_are_within_the_limits():
    assert parse_pairs("Name,Email\n" + "Ana Muñoz,ana@example.com\n" * 5_000) == [ANA] * 5_000


def test_combining_accents_are_composed():
    text = "Pre\u0301nom,Nom,Courriel\nAna,Mun\u0303oz,ana@example.com"

    assert parse_pairs(text) == [ANA]


def test_long_run_of_combining_marks_is_truncated():
    [entry] = parse_roster("q" + "\u0301\u0316" * 10_000)

    assert len(entry.name) == 200


@seeded_settings
@given(st.lists(st.sampled_from([*'a1@<>()",;:. \t\r\n', "Name", "Email"])).map("".join))
def test_arbitrary_text_gives_single_line_names(text):
    with suppress(UnclosedQuoteError):
        assert all(entry.name.isprintable() for entry in parse_roster(text))
