"""Apple Push Notification service, over HTTP/2 with a provider token."""

import re
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt

from upcourt.gateways.clock import Clock
from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.push import DeviceToken, Push
from upcourt.gateways.push_http import read_json_object, send_request

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"
# APNs refuses a provider token that is older than 60 minutes or replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_DELAY = timedelta(minutes=15)
INVALID_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic"}


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: str = field(repr=False)
    key_id: str
    team_id: str
    bundle_id: str
    is_sandbox: bool


class ApnsGateway:
    def __init__(
        self, credentials: ApnsCredentials, client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._credentials = credentials
        self._client = client
        self._clock = clock
        self._refresh_provider_token()

    def register(self, token: DeviceToken) -> bool:
        # The token becomes a segment of the request path.
        return re.fullmatch("[0-9a-fA-F]+", token.value) is not None

    async def send(self, token: DeviceToken, push: Push) -> None:
        if self._clock.get_current_time() - self._issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._refresh_provider_token()
        provider_token = self._provider_token
        response = await send_request(self._client, self._build_request(token, push))
        if response.is_success:
            return
        reason = str(read_json_object(response).get("reason"))
        # Of several requests that fail with the same provider token, only the first replaces it.
        if reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._refresh_provider_token()
        raise _classify_failure(response, reason)

    def _refresh_provider_token(self) -> None:
        self._issued_at = self._clock.get_current_time()
        self._provider_token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": self._issued_at},
            self._credentials.private_key,
            "ES256",
            headers={"kid": self._credentials.key_id},
        )

    def _build_request(self, token: DeviceToken, push: Push) -> httpx.Request:
        aps = {"alert": {"title": push.title, "body": push.body}, "sound": "default"}
        if push.category_id:
            aps["category"] = push.category_id
        base_url = SANDBOX_URL if self._credentials.is_sandbox else PRODUCTION_URL
        return self._client.build_request(
            "POST",
            f"{base_url}/3/device/{token.value}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._credentials.bundle_id,
                "apns-push-type": "alert",
                "apns-expiration": str(int(push.expires_at.timestamp())),
            },
            # expo-notifications reads a push's data from the top-level `body`.
            json={"aps": aps, "body": push.data},
        )


def _classify_failure(response: httpx.Response, reason: str) -> Exception:
    status = response.status_code
    description = f"APNs replied with status {status} and reason {reason}"
    if status == HTTPStatus.GONE or reason in INVALID_TOKEN_REASONS:
        return InvalidDeviceTokenError(description)
    if response.is_server_error:
        return TemporarySendError(description, SERVER_ERROR_DELAY)
    if status == HTTPStatus.TOO_MANY_REQUESTS or reason in {"IdleTimeout", "ExpiredProviderToken"}:
        return TemporarySendError(description)
    return PermanentSendError(description)
