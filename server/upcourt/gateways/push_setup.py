"""Builds the production push gateway from optional credentials."""

import httpx
from pydantic import FilePath, ValidationInfo, field_validator
from pydantic_settings import BaseSettings

from upcourt.gateways.apns import ApnsCredentials, ApnsGateway
from upcourt.gateways.clock import Clock
from upcourt.gateways.fcm import FcmGateway, ServiceAccount
from upcourt.gateways.push import PlatformPushGateway, PushGateway, PushPlatform

REQUEST_TIMEOUT_SECONDS = 15
# APNs treats frequent reconnections as abuse.
KEEP_ALIVE_SECONDS = 600


class PushSettings(BaseSettings):
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = "app.upcourt"
    apns_use_sandbox: bool = False
    fcm_service_account_file: FilePath | None = None

    @field_validator("apns_key_id", "apns_team_id")
    @classmethod
    def require_with_key_file(cls, value: str, info: ValidationInfo) -> str:
        if info.data.get("apns_key_file") and not value:
            raise ValueError("required when APNS_KEY_FILE is set")
        return value


def create_push_gateway(settings: PushSettings, clock: Clock) -> PushGateway:
    client = httpx.AsyncClient(
        http2=True,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx.Limits(keepalive_expiry=KEEP_ALIVE_SECONDS),
    )
    gateways: dict[PushPlatform, PushGateway] = {}
    if settings.apns_key_file:
        credentials = ApnsCredentials(
            private_key=settings.apns_key_file.read_text(),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
            bundle_id=settings.apns_bundle_id,
            is_sandbox=settings.apns_use_sandbox,
        )
        gateways[PushPlatform.IOS] = ApnsGateway(credentials, client, clock)
    if settings.fcm_service_account_file:
        account = ServiceAccount.model_validate_json(settings.fcm_service_account_file.read_text())
        gateways[PushPlatform.ANDROID] = FcmGateway(account, client, clock)
    return PlatformPushGateway(gateways)
