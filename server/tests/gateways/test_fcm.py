import json
from datetime import timedelta
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.push_services import PUSH, MockHttpService, encode_private_key
from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.fcm import FcmGateway, ServiceAccount
from upcourt.gateways.push import DeviceToken, PushPlatform

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
ACCOUNT = ServiceAccount(
    project_id="club", client_email="push@example.com", private_key=encode_private_key(PRIVATE_KEY)
)
TOKEN = DeviceToken(PushPlatform.ANDROID, "device:1")


@pytest.fixture
def fcm():
    return MockHttpService(httpx.Response(200, json={"name": "projects/club/messages/1"}))


@pytest.fixture
def oauth():
    return MockHttpService(httpx.Response(200, json={"access_token": "abc", "expires_in": 3600}))


@pytest.fixture
def gateway(fcm, oauth, fakes):
    mounts = {"https://oauth2.googleapis.com": oauth.transport}
    client = httpx.AsyncClient(transport=fcm.transport, mounts=mounts)
    return FcmGateway(ACCOUNT, client, fakes.clock)


def build_error(status, error_code, *, invalid_field=None, retry_after=None):
    details = [{"errorCode": error_code}]
    if invalid_field:
        details.append({"fieldViolations": [{"field": invalid_field}]})
    headers = {"Retry-After": retry_after} if retry_after else {}
    return httpx.Response(status, headers=headers, json={"error": {"details": details}})


async def test_request_has_documented_form(gateway, fcm):
    await gateway.send(TOKEN, PUSH)

    [request] = fcm.requests
    assert request.url == "https://fcm.googleapis.com/v1/projects/club/messages:send"
    assert request.headers["Authorization"] == "Bearer abc"
    assert json.loads(request.content)["message"] == {
        "token": "device:1",
        "data": {
            "title": "Are you in?",
            "message": "Winter League",
            "body": '{"eventId": 7}',
            "channelId": "league",
            "categoryId": "rsvp",
        },
        "android": {"priority": "high", "ttl": f"{28 * 24 * 3600}s"},
    }


async def test_assertion_is_signed_by_service_account(gateway, oauth):
    await gateway.send(TOKEN, PUSH)

    form = dict(parse_qsl(oauth.requests[0].content.decode()))
    claims = jwt.decode(
        form["assertion"],
        PRIVATE_KEY.public_key(),
        ["RS256"],
        {"verify_exp": False, "verify_iat": False},
        audience="https://oauth2.googleapis.com/token",
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "push@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
    assert claims["exp"] - claims["iat"] == 3600


@pytest.mark.parametrize(("age_minutes", "expected_grant_count"), [(30, 1), (59, 2)])
async def test_access_token_is_reused_until_nearly_expired(
    gateway, oauth, fakes, age_minutes, expected_grant_count
):
    await gateway.send(TOKEN, PUSH)
    fakes.clock.advance_time(timedelta(minutes=age_minutes))

    await gateway.send(TOKEN, PUSH)

    assert len(oauth.requests) == expected_grant_count


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (build_error(404, "UNREGISTERED"), InvalidDeviceTokenError),
        (build_error(400, "INVALID_ARGUMENT"), InvalidDeviceTokenError),
        (build_error(400, "INVALID_ARGUMENT", invalid_field="message.data"), PermanentSendError),
        (build_error(403, "SENDER_ID_MISMATCH"), PermanentSendError),
        (build_error(401, "THIRD_PARTY_AUTH_ERROR"), PermanentSendError),
        (httpx.Response(403, json={"error": {"status": "PERMISSION_DENIED"}}), PermanentSendError),
    ],
)
async def test_permanent_failure_distinguishes_invalid_token(gateway, fcm, reply, expected_error):
    fcm.reply = reply

    with pytest.raises(PermanentSendError) as raised:
        await gateway.send(TOKEN, PUSH)

    assert raised.type is expected_error


@pytest.mark.parametrize(
    ("reply", "expected_delay_minutes"),
    [
        (build_error(429, "QUOTA_EXCEEDED"), 1),
        (build_error(429, "QUOTA_EXCEEDED", retry_after="120"), 2),
        (build_error(500, "INTERNAL"), 0),
        (build_error(503, "UNAVAILABLE", retry_after="180"), 3),
        (build_error(503, "UNAVAILABLE", retry_after="Mon, 04 Jan 2027 13:00:00 GMT"), 60),
    ],
)
async def test_temporary_failure_carries_retry_delay(gateway, fcm, reply, expected_delay_minutes):
    fcm.reply = reply

    with pytest.raises(TemporarySendError) as raised:
        await gateway.send(TOKEN, PUSH)

    assert round(raised.value.retry_after / timedelta(minutes=1)) == expected_delay_minutes


async def test_refused_service_account_keeps_device_token(gateway, oauth):
    oauth.reply = httpx.Response(400, json={"error": "invalid_grant"})

    with pytest.raises(PermanentSendError) as raised:
        await gateway.send(TOKEN, PUSH)

    assert raised.type is PermanentSendError
