"""Signed tokens for the links in emails, which work without signing in."""

import hmac

from upcourt.errors import NotFoundError
from upcourt.services.hashing import compute_keyed_hash
from upcourt.settings import Settings

# In hexadecimal digits: 128 bits.
SIGNATURE_LENGTH = 32


class InvalidLinkError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("Part of the link may be missing. Try opening it from your email again.")


def sign_payload(settings: Settings, purpose: str, payload: str) -> str:
    signature = compute_keyed_hash(settings, f"link:{purpose}:{payload}")[:SIGNATURE_LENGTH]
    return f"{payload}.{signature}"


def read_payload(settings: Settings, purpose: str, token: str) -> str:
    """Raise InvalidLinkError unless `token` was signed for `purpose`."""
    payload = token.rpartition(".")[0]
    expected_token = sign_payload(settings, purpose, payload)
    if not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise InvalidLinkError
    return payload
