"""Derives invalid inputs from a valid one, by replacing one value at a time."""

import os
import random

SEED = os.environ.get("BAD_INPUT_SEED", "0")
WRONG_TYPE_COUNT = 3

WRONG_TYPES = [None, True, 7, 1.5, "text", "", [], {}, [None], [[1]], {"a": 1}, float("nan")]
BAD_NUMBERS = [0, -1, 2**15, 2**31, 2**53 - 1, 2**64, -(10**400), float("inf")]
BAD_TEXTS = ["", " ", "\x00", "a\ud800b", "é" * 6, "x" * 3000, "%_\\'\"<{0}>\r\n"]
BAD_CHARACTERS = "\x00\t\n\r\x1b\x7f\x85\u200b\u2028\u202e\ufeff\uffff\U0001f3beİß²٣@%/."
BAD_FILES = [
    b"",
    b"\x00" * 64,
    b"\xff\xfe\x00\xd8",
    b"PK\x03\x04",
    b'"' + b"x" * 200_000,
    b"a\rb,\x00",
]
BAD_TEXTS_BY_NAME_SUFFIX = {
    "date": ["0001-01-02", "1969-12-30", "2000-01-04", "2099-12-29", "9999-12-28", "2027-02-30"],
    "time": ["24:00", "23:59:60", "19:00Z", "19:00+23:59", "19:00:00.5"],
    "timezone": ["Mars/Olympus", "../UTC", "Europe", "localtime", "Factory", "Etc/GMT-14"],
}


def generate_corruptions(valid_input, case_name):
    """Yield a description and a corrupted copy of `valid_input`, for each value inside it."""
    yield from _corrupt_children(valid_input, case_name, random.Random(f"{SEED}:{case_name}"))


def _corrupt_children(parent, location, generator):
    if isinstance(parent, dict):
        children = parent.items()
    elif isinstance(parent, list):
        children = enumerate(parent[:1])
    else:
        return
    for key, child in children:
        for description, bad_child in _corrupt_value(child, f"{location}.{key}", generator):
            copy = parent.copy()
            copy[key] = bad_child
            yield description, copy


def _corrupt_value(value, location, generator):
    wrong_types = generator.sample(WRONG_TYPES, WRONG_TYPE_COUNT)
    for bad_value in wrong_types + _list_bad_values(value, location, generator):
        yield f"{location} = {bad_value!a:.60}", bad_value
    yield from _corrupt_children(value, location, generator)


def _list_bad_values(value, location, generator):
    match value:
        case bool():
            return []
        case int() | float():
            return BAD_NUMBERS
        case bytes():
            return [*BAD_FILES, generator.randbytes(200)]
        case list():
            return [[], value * 2, value * 1000]
        case str():
            return _list_bad_texts(value, location, generator)
    return []


def _list_bad_texts(text, location, generator):
    index = generator.randrange(len(text))
    characters = ["\x00", "\udc00", generator.choice(BAD_CHARACTERS)]
    bad_texts = [text[:index] + character + text[index + 1 :] for character in characters]
    bad_texts.append("".join(generator.choices(BAD_CHARACTERS, k=len(text))))
    for suffix, texts in BAD_TEXTS_BY_NAME_SUFFIX.items():
        if location.lower().endswith(suffix):
            bad_texts += texts
    return BAD_TEXTS + bad_texts
