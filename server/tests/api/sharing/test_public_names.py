import pytest

from upcourt.services.sharing.public_names import abbreviate_name


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Marco Bianchi", "Marco B."),
        ("marco bianchi", "marco B."),
        ("Anne-Marie van der Berg", "Anne-Marie B."),
        ("José Álvarez", "José Á."),
        ("J-P Roy", "J-P R."),
        ("Mei", "Mei"),
        ("Ruiz, Ana", "Ana R."),
        ("García López, María", "María L."),
        ("Tom Walsh, Jr.", "Tom W."),
        ("Tom Walsh 🎾", "Tom W."),
        ("ana.ruiz@example.com", "ana R."),
        ("ana_ruiz", "ana R."),
        ("🎾", "Player"),
        ("Former member", "Former member"),
    ],
)
def test_surname_is_reduced_to_its_initial(display_name, expected):
    assert abbreviate_name(display_name) == expected


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("RUIZ Ana", "Ana R."),
        ("RUIZ ana maría", "ana R."),
        ("GARCÍA LÓPEZ María José", "María L."),
        ("de GAULLE Anne", "Anne G."),
        ("McDONALD Tom", "Tom M."),
        ("O’BRIEN-HALL Jean-Luc", "Jean-Luc O."),
        ("ИВАНОВ Пётр", "Пётр И."),
        ("Ana RUIZ", "Ana R."),
        ("Ana RUIZ López", "Ana L."),
        ("ANA RUIZ", "ANA R."),
    ],
)
def test_uppercase_marks_the_surname(display_name, expected):
    assert abbreviate_name(display_name) == expected


@pytest.mark.parametrize(("display_name", "expected"), [("LI Na", "L. N."), ("AJ Smith", "A. S.")])
def test_ambiguous_name_is_reduced_to_initials(display_name, expected):
    assert abbreviate_name(display_name) == expected
