import pytest

from upcourt.domain.spreadsheets import build_file_name, escape_text, format_csv


@pytest.mark.parametrize(
    "text",
    ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "6-3", "007", "$5", ".5", "Jan 2", "April 3", "True"],
)
def test_escape_text_prefixes_text_that_a_spreadsheet_evaluates(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["Lucía Ferrer", "Anne-Marie", "O'Neil 2", "Jan", "April May", "Trueman"]
)
def test_escape_text_keeps_an_ordinary_name(text):
    assert escape_text(text) == text


def test_format_csv_starts_with_the_utf8_byte_order_mark():
    assert format_csv([["í"]], ".").encode() == b'\xef\xbb\xbf"\xc3\xad"\r\n'


def test_format_csv_quotes_delimiters_and_quotes():
    assert format_csv([['Ana "Ace", Jr', 2]], ".") == '\ufeff"Ana ""Ace"", Jr",2\r\n'


def test_format_csv_uses_semicolons_with_a_decimal_comma():
    assert format_csv([["A. Ruiz", 2, 12.5]], ",") == '\ufeff"A. Ruiz";2;"12,5"\r\n'


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Liga Otoño 26/27", "Liga-Otoño-26-27-results.csv"),
        ('../..\\a:"b"', "a-b-results.csv"),
        ("🎾", "results.csv"),
    ],
)
def test_build_file_name_keeps_letters_and_digits(title, expected):
    assert build_file_name(title, "results") == expected


def test_build_file_name_fits_the_file_system_limit():
    assert len(build_file_name("𠮷" * 60, "standings").encode()) <= 255
