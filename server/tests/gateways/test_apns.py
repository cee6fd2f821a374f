import json
from dataclasses import replace
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.push_services import PUSH, MockHttpService, encode_private_key
from upcourt.gateways.apns import ApnsCredentials, ApnsGateway
from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.push import DeviceToken, PushPlatform

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
CREDENTIALS = ApnsCredentials(
    encode_private_key(PRIVATE_KEY), "KEY123", "TEAM123", "app.upcourt", is_sandbox=False
)
TOKEN = DeviceToken(PushPlatform.IOS, "ab12")


@pytest.fixture
def apns():
    return MockHttpService(httpx.Response(200))


@pytest.fixture
def client(apns):
    return httpx.AsyncClient(transport=apns.transport)


@pytest.fixture
def gateway(client, fakes):
    return ApnsGateway(CREDENTIALS, client, fakes.clock)


def count_provider_tokens(apns):
    return len({request.headers["authorization"] for request in apns.requests})


async def test_request_has_documented_form(gateway, apns):
    await gateway.send(TOKEN, PUSH)

    [request] = apns.requests
    assert request.url == "https://api.push.apple.com/3/device/ab12"
    assert request.headers["apns-topic"] == "app.upcourt"
    assert request.headers["apns-push-type"] == "alert"
    assert int(request.headers["apns-expiration"]) == PUSH.expires_at.timestamp()
    assert json.loads(request.content) == {
        "aps": {
            "alert": {"title": "Are you in?", "body": "Winter League"},
            "sound": "default",
            "category": "rsvp",
        },
        "body": {"eventId": 7},
    }


async def test_sandbox_has_its_own_host(client, apns, fakes):
    await ApnsGateway(replace(CREDENTIALS, is_sandbox=True), client, fakes.clock).send(TOKEN, PUSH)

    assert apns.requests[0].url.host == "api.sandbox.push.apple.com"


async def test_provider_token_is_signed_with_key(gateway, apns):
    await gateway.send(TOKEN, PUSH)

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    claims = jwt.decode(token, PRIVATE_KEY.public_key(), ["ES256"], {"verify_iat": False})
    assert (claims["iss"], jwt.get_unverified_header(token)["kid"]) == ("TEAM123", "KEY123")


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_refreshed_between_20_and_60_minutes(
    gateway, apns, fakes, age_minutes, expected_token_count
):
    await gateway.send(TOKEN, PUSH)
    fakes.clock.advance_time(timedelta(minutes=age_minutes))

    await gateway.send(TOKEN, PUSH)

    assert count_provider_tokens(apns) == expected_token_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (410, "Unregistered", InvalidDeviceTokenError),
        (410, "ExpiredToken", InvalidDeviceTokenError),
        (400, "BadDeviceToken", InvalidDeviceTokenError),
        (400, "DeviceTokenNotForTopic", InvalidDeviceTokenError),
        (403, "InvalidProviderToken", PermanentSendError),
        (413, "PayloadTooLarge", PermanentSendError),
    ],
)
async def test_permanent_failure_distinguishes_invalid_token(
    gateway, apns, status, reason, expected_error
):
    apns.reply = httpx.Response(status, json={"reason": reason})

    with pytest.raises(PermanentSendError) as raised:
        await gateway.send(TOKEN, PUSH)

    assert raised.type is expected_error


@pytest.mark.parametrize(
    ("status", "reason", "expected_token_count"),
    [
        (403, "ExpiredProviderToken", 2),
        (400, "IdleTimeout", 1),
        (429, "TooManyRequests", 1),
        (429, "TooManyProviderTokenUpdates", 1),
    ],
)
async def test_retry_replaces_only_expired_provider_token(
    gateway, apns, status, reason, expected_token_count
):
    apns.reply = httpx.Response(status, json={"reason": reason})
    with pytest.raises(TemporarySendError):
        await gateway.send(TOKEN, PUSH)
    apns.reply = httpx.Response(200)

    await gateway.send(TOKEN, PUSH)

    assert count_provider_tokens(apns) == expected_token_count


@pytest.mark.parametrize("status", [500, 503])
async def test_server_error_is_retried_after_15_minutes(gateway, apns, status):
    apns.reply = httpx.Response(status, text="not JSON")

    with pytest.raises(TemporarySendError) as raised:
        await gateway.send(TOKEN, PUSH)

    assert raised.value.retry_after == timedelta(minutes=15)


async def test_timeout_is_temporary(gateway, apns):
    apns.reply = httpx.ReadTimeout("timed out")

    with pytest.raises(TemporarySendError):
        await gateway.send(TOKEN, PUSH)


@pytest.mark.parametrize(("value", "is_accepted"), [("ab12", True), ("../ab12", False)])
def test_register_accepts_only_hexadecimal_tokens(gateway, value, is_accepted):
    assert gateway.register(DeviceToken(PushPlatform.IOS, value)) is is_accepted
