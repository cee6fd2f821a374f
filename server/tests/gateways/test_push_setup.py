import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from tests.support.push_services import PUSH, encode_private_key
from upcourt.gateways.errors import PermanentSendError
from upcourt.gateways.push import DeviceToken, PlatformPushGateway, PushPlatform
from upcourt.gateways.push_setup import PushSettings, create_push_gateway

IOS_TOKEN = DeviceToken(PushPlatform.IOS, "ab12")
ANDROID_TOKEN = DeviceToken(PushPlatform.ANDROID, "device:1")


@pytest.fixture
def apns_key_file(tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    return key_file


def test_gateway_without_credentials_accepts_no_token(fakes):
    assert not create_push_gateway(PushSettings(), fakes.clock).register(IOS_TOKEN)


def test_gateway_accepts_only_configured_platform(fakes, apns_key_file):
    settings = PushSettings(apns_key_file=apns_key_file, apns_key_id="KEY", apns_team_id="TEAM")

    gateway = create_push_gateway(settings, fakes.clock)

    assert (gateway.register(IOS_TOKEN), gateway.register(ANDROID_TOKEN)) == (True, False)


def test_incomplete_apns_settings_are_refused(apns_key_file):
    with pytest.raises(ValidationError, match="apns_team_id"):
        PushSettings(apns_key_file=apns_key_file, apns_key_id="KEY")


async def test_send_to_unconfigured_platform_fails_permanently():
    with pytest.raises(PermanentSendError):
        await PlatformPushGateway({}).send(IOS_TOKEN, PUSH)
