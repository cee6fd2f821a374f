from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from upcourt.gateways.errors import PermanentSendError


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class DeviceToken:
    platform: PushPlatform
    value: str


@dataclass(frozen=True)
class Push:
    title: str
    body: str
    data: dict[str, str | int | None]
    # A device that is offline until then never receives the push.
    expires_at: datetime
    # The ids of an Android channel and of a set of buttons, both of which the app defines.
    channel_id: str
    category_id: str | None = None


class PushGateway(Protocol):
    def register(self, token: DeviceToken) -> bool:
        """Return whether the gateway accepts `token`. The caller stores the accepted ones."""

    async def send(self, token: DeviceToken, push: Push) -> None:
        """Raise TemporarySendError or PermanentSendError unless `push` was accepted."""


class PlatformPushGateway:
    """Delegates to the gateway of a token's platform. A platform may have none."""

    def __init__(self, gateways: Mapping[PushPlatform, PushGateway]) -> None:
        self._gateways = gateways

    def register(self, token: DeviceToken) -> bool:
        return token.platform in self._gateways and self._gateways[token.platform].register(token)

    async def send(self, token: DeviceToken, push: Push) -> None:
        if token.platform not in self._gateways:
            raise PermanentSendError(f"no push credentials for platform {token.platform}")
        await self._gateways[token.platform].send(token, push)
