import pytest

from upcourt.domain.names import normalize_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [("ÉLODIE", "elodie"), ("Núñez", "nunez"), ("Łukasz", "lukasz"), ("Øystein", "oystein")],
)
def test_normalize_name_removes_case_and_accents(name, expected):
    assert normalize_name(name) == expected


def test_normalize_name_keeps_non_latin_letters():
    assert normalize_name("李娜") == "李娜"
