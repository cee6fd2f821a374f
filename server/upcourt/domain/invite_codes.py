"""The six-character codes with which players join a group."""

import secrets

# Leaves out 0, O, 1, I and L, which are easily confused.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(typed_code: str) -> str:
    return "".join(typed_code.split()).upper()


def has_invite_code_format(code: str) -> bool:
    return len(code) == CODE_LENGTH and set(code) <= set(ALPHABET)
