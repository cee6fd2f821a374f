import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    post_sign_in,
    put_password,
    sign_in_on_second_device,
)
from tests.support.api import PASSWORD


@pytest.fixture
async def user(api):
    return await api.create_user()


async def test_change_replaces_password(api, user):
    await put_password(user)

    await post_sign_in(api, user.email, PASSWORD, expected_status=422)
    assert "token" in await post_sign_in(api, user.email, NEW_PASSWORD)


async def test_change_keeps_own_token(user):
    await put_password(user)

    assert (await user.get("/me"))["id"] == user.user_id


async def test_change_revokes_other_tokens(api, user):
    second_device = await sign_in_on_second_device(api, user)

    await put_password(user)

    await second_device.get("/me", expected_status=401)


async def test_change_reports_wrong_current_password_at_its_field(user):
    error = await put_password(user, "wrong password", 422)

    assert error["fields"] == {"currentPassword": "That isn’t your current password."}


async def test_change_is_refused_after_ten_wrong_passwords(user):
    for _ in range(10):
        await put_password(user, "wrong password", 422)

    error = await put_password(user, PASSWORD, 429)

    assert "10 wrong passwords" in error["message"]
