"""A mock HTTP transport in place of APNs and FCM, and a push to send through it."""

from datetime import UTC, datetime

import httpx
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from upcourt.gateways.push import Push

PUSH = Push(
    title="Are you in?",
    body="Winter League",
    data={"eventId": 7},
    expires_at=datetime(2027, 6, 1, tzinfo=UTC),
    channel_id="league",
    category_id="rsvp",
)


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


class MockHttpService:
    """Records requests, and replies with `reply` or raises it."""

    def __init__(self, reply):
        self.reply = reply
        self.requests = []
        self.transport = httpx.MockTransport(self._handle_request)

    def _handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.reply, Exception):
            raise self.reply
        return self.reply
