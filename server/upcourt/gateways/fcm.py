"""Firebase Cloud Messaging, over its HTTP v1 API with a service account."""

import asyncio
import json
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from upcourt.gateways.clock import Clock
from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.push import DeviceToken, Push
from upcourt.gateways.push_http import read_json_object, send_request

SEND_URL = "https://fcm.googleapis.com/v1/projects/{project_id}/messages:send"
TOKEN_URL = "https://oauth2.googleapis.com/token"
TOKEN_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
TOKEN_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=5)
MAX_TIME_TO_LIVE = timedelta(days=28)
DEFAULT_QUOTA_DELAY = timedelta(seconds=60)


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    """The fields that FCM needs from a service account's JSON key."""

    project_id: str
    client_email: str
    private_key: SecretStr


class FcmGateway:
    def __init__(self, account: ServiceAccount, client: httpx.AsyncClient, clock: Clock) -> None:
        self._account = account
        self._client = client
        self._clock = clock
        self._access_token: str | None = None
        self._refresh_at = clock.get_current_time()
        self._refresh_lock = asyncio.Lock()

    def register(self, token: DeviceToken) -> bool:
        # FCM documents no format for its tokens.
        return True

    async def send(self, token: DeviceToken, push: Push) -> None:
        request = self._client.build_request(
            "POST",
            SEND_URL.format(project_id=self._account.project_id),
            headers={"Authorization": f"Bearer {await self._get_access_token()}"},
            json={"message": _build_message(token, push, self._clock.get_current_time())},
        )
        response = await send_request(self._client, request)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_token = None
        if not response.is_success:
            raise _classify_failure(response, self._clock.get_current_time())

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            current_time = self._clock.get_current_time()
            if self._access_token is None or current_time >= self._refresh_at:
                response = await send_request(self._client, self._build_token_request(current_time))
                if not response.is_success:
                    raise _classify_failure(response, current_time)
                grant = response.json()
                self._access_token = str(grant["access_token"])
                lifetime = timedelta(seconds=grant["expires_in"])
                self._refresh_at = current_time + lifetime - TOKEN_EXPIRY_MARGIN
            return self._access_token

    def _build_token_request(self, current_time: datetime) -> httpx.Request:
        claims = {
            "iss": self._account.client_email,
            "scope": TOKEN_SCOPE,
            "aud": TOKEN_URL,
            "iat": current_time,
            "exp": current_time + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._account.private_key.get_secret_value(), "RS256")
        form = {"grant_type": TOKEN_GRANT_TYPE, "assertion": assertion}
        return self._client.build_request("POST", TOKEN_URL, data=form)


def _build_message(token: DeviceToken, push: Push, current_time: datetime) -> dict[str, object]:
    # expo-notifications defines these keys. A `notification` object would lose the buttons.
    data = {
        "title": push.title,
        "message": push.body,
        "body": json.dumps(push.data),
        "channelId": push.channel_id,
    }
    if push.category_id:
        data["categoryId"] = push.category_id
    time_to_live = min(max(push.expires_at - current_time, timedelta()), MAX_TIME_TO_LIVE)
    return {
        "token": token.value,
        "data": data,
        "android": {"priority": "high", "ttl": f"{round(time_to_live.total_seconds())}s"},
    }


def _classify_failure(response: httpx.Response, current_time: datetime) -> Exception:
    error = read_json_object(response).get("error")
    details = error.get("details", []) if isinstance(error, dict) else []
    error_codes = [detail["errorCode"] for detail in details if "errorCode" in detail]
    # INVALID_ARGUMENT also reports an invalid payload, and then names the fields.
    invalid_fields = {
        violation.get("field")
        for detail in details
        for violation in detail.get("fieldViolations", [])
    }
    description = f"{response.url.host} replied with status {response.status_code} {error_codes}"
    if "UNREGISTERED" in error_codes or (
        "INVALID_ARGUMENT" in error_codes and invalid_fields <= {"message.token"}
    ):
        return InvalidDeviceTokenError(description)
    retry_after = _parse_retry_after(response.headers.get("Retry-After", ""), current_time)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return TemporarySendError(description, retry_after or DEFAULT_QUOTA_DELAY)
    if response.is_server_error:
        return TemporarySendError(description, retry_after)
    return PermanentSendError(description)


def _parse_retry_after(header_value: str, current_time: datetime) -> timedelta:
    """`header_value` is a number of seconds or an HTTP date. Anything else means no delay."""
    if header_value.isdecimal():
        return timedelta(seconds=int(header_value))
    try:
        return parsedate_to_datetime(header_value) - current_time
    except ValueError:
        return timedelta()
