from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.accounts import post_sign_in, sign_in_on_second_device
from tests.support.api import Api, ApiUser


@pytest.fixture
async def user(api):
    return await api.create_user(email="ana@example.com")


async def fail_ten_sign_ins(api, email):
    for _ in range(10):
        await post_sign_in(api, email, "wrong password", expected_status=422)


async def test_sign_in_ignores_case_of_email(api, user):
    session = await post_sign_in(api, "ANA@example.com")

    assert session["user"]["id"] == user.user_id


async def test_sign_in_error_is_same_for_known_and_unknown_email(api, user):
    known_error = await post_sign_in(api, user.email, "wrong password", expected_status=422)
    unknown_error = await post_sign_in(api, "unknown@example.com", expected_status=422)

    assert known_error == unknown_error


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize("email", ["ana@example.com", "unknown@example.com"])
async def test_sign_in_is_refused_after_ten_failures(api, email):
    await fail_ten_sign_ins(api, email)

    error = await post_sign_in(api, email, expected_status=429)

    assert error["message"] == "That’s 10 failed sign-ins. Please wait 15 minutes and try again."


async def test_sign_in_limit_expires_after_15_minutes(api, fakes, user):
    await fail_ten_sign_ins(api, user.email)

    fakes.clock.advance_time(timedelta(minutes=15))

    assert "token" in await post_sign_in(api, user.email)


async def test_sign_in_limit_does_not_affect_another_ip_address(api, app, user):
    await fail_ten_sign_ins(api, user.email)
    transport = ASGITransport(app, client=("127.0.0.2", 123))

    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        assert "token" in await post_sign_in(Api(client, api.runtime), user.email)


async def test_successful_sign_ins_do_not_count_against_limit(api, user):
    for _ in range(10):
        await post_sign_in(api, user.email)

    assert "token" in await post_sign_in(api, user.email)


async def test_sign_out_revokes_its_token(user):

    await user.post("/auth/logout")

    await user.get("/me", expected_status=401)


async def test_sign_out_keeps_other_devices_signed_in(api, user):
    second_device = await sign_in_on_second_device(api, user)

    await user.post("/auth/logout")

    assert (await second_device.get("/me"))["id"] == user.user_id


async def test_token_expires_180_days_after_last_use(fakes, user):
    fakes.clock.advance_time(timedelta(days=180))

    assert (await user.get("/me", expected_status=401))["code"] == "invalid_token"


async def test_request_extends_token_lifetime(fakes, user):
    fakes.clock.advance_time(timedelta(days=179))
    await user.get("/me")
    fakes.clock.advance_time(timedelta(days=179))

    assert (await user.get("/me"))["id"] == user.user_id


async def test_group_request_rejects_expired_token(fakes, club):
    fakes.clock.advance_time(timedelta(days=180))

    error = await club.captain.get(f"/groups/{club.group_id}/home", expected_status=401)

    assert error["code"] == "invalid_token"


async def test_group_request_extends_token_lifetime(fakes, club):
    fakes.clock.advance_time(timedelta(days=179))
    await club.captain.get(f"/groups/{club.group_id}/home")
    fakes.clock.advance_time(timedelta(days=179))

    assert (await club.captain.get("/me"))["id"] == club.captain.user_id


async def test_malformed_token_is_rejected(api):
    error = await ApiUser(api.client, "not-a-token").get("/me", expected_status=401)

    assert error["code"] == "invalid_token"


async def test_reply_is_excluded_from_http_caches(api):
    user = await api.create_user()

    response = await user.send_request("GET", "/me")

    assert response.headers["Cache-Control"] == "no-store"
