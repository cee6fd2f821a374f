import pytest

from upcourt.domain.slurs import SLURS, contains_slur


def test_every_listed_word_is_detected():
    assert {word for word in SLURS if contains_slur(f"you {word}!")} == SLURS


@pytest.mark.parametrize("text", ["WETBACK", "Wétbäck", "BÖGJÄVEL", "bogjavel"])
def test_case_and_accents_are_ignored(text):
    assert contains_slur(text)


@pytest.mark.parametrize("text", ["_wetback_", "the wetback’s serve", "ok\nwetback🎾", "wetback1"])
def test_any_character_but_a_letter_ends_a_word(text):
    assert contains_slur(text)


@pytest.mark.parametrize("text", ["Don’t snigger", "a niggardly line call", "faggoting"])
def test_part_of_a_word_is_not_detected(text):
    assert not contains_slur(text)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Fuck, what a shit serve, you lucky bastard", id="swearing"),
        pytest.param("New balls please. We killed them with smashes", id="tennis"),
        pytest.param("Kike, Paki, Van Dyke, Dick and Coon are in", id="names"),
        pytest.param("A chink in his armour, a niggle, a fag break, spic and span", id="English"),
        pytest.param("Llevo el polo negro y la pala negra", id="Spanish"),
        pytest.param("Je suis en retard, je pédale avec ma tapette à mouches", id="French"),
        pytest.param("Insalata di finocchio a Riccione", id="Italian"),
        pytest.param("Niet negeren, hij speelt fagot op de dijk", id="Dutch"),
        pytest.param("Weniger Fehler mit Kikes Schläger", id="German"),
        pytest.param("Hon niger när matchen är slut", id="Swedish"),
    ],
)
def test_ordinary_text_is_not_detected(text):
    assert not contains_slur(text)
