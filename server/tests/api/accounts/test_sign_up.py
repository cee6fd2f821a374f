import asyncio

import pytest

from tests.support.accounts import post_sign_in
from tests.support.api import PASSWORD
from upcourt.services.accounts.auth import SIGN_UPS_LIMIT
from upcourt.services.context import open_transaction
from upcourt.services.rate_limits import consume_attempts

SIGN_UP_BODY = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana"}


async def post_sign_up(api, expected_status=None, **overrides):
    body = SIGN_UP_BODY | overrides
    return await api.anonymous.post("/auth/signup", body, expected_status=expected_status)


async def test_sign_up_starts_unconfirmed_session(api):
    user = await api.sign_up()

    assert (await user.get("/me"))["emailVerified"] is False


async def test_sign_up_trims_and_lowercases_email(api):
    session = await post_sign_up(api, email=" Ana@Example.COM ")

    assert session["user"]["email"] == "ana@example.com"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("email", "ana@", "Enter a valid email address."),
        ("email", "ana@a.b.c.d.e.f.example.com", "Enter a valid email address."),
        ("password", "x" * 7, "Use at least 8 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
        ("displayName", "  ", "Fill this in."),
    ],
)
async def test_sign_up_reports_invalid_value_at_its_field(api, field_name, value, expected_message):
    error = await post_sign_up(api, 422, **{field_name: value})

    assert error["fields"] == {field_name: expected_message}


async def test_last_character_of_longest_password_is_significant(api):
    await post_sign_up(api, password="é" * 127 + "a")

    error = await post_sign_in(api, "ana@example.com", "é" * 127 + "b", expected_status=422)

    assert error["code"] == "invalid_credentials"


async def test_sign_up_rejects_email_of_confirmed_account(api):
    await api.create_user(email="ana@example.com")

    error = await post_sign_up(api, 422, email="ana@example.com")

    assert error["fields"] == {"email": "This email already has an account. Sign in instead."}


async def test_sign_up_revokes_unconfirmed_account_with_same_email(api):
    first_user = await api.sign_up("ana@example.com")

    await api.sign_up("ana@example.com")

    await first_user.get("/me", expected_status=401)


async def test_simultaneous_sign_ups_cause_no_server_error(api):
    responses = await asyncio.gather(
        *(api.anonymous.send_request("POST", "/auth/signup", SIGN_UP_BODY) for _ in range(2))
    )

    assert {response.status_code for response in responses} in ({201}, {201, 422})


async def test_unconfirmed_account_cannot_list_groups(api):
    user = await api.sign_up()

    error = await user.get("/groups", expected_status=403)

    assert error["code"] == "email_unconfirmed"


async def test_ip_address_is_limited_to_200_sign_ups_an_hour(api):
    async with open_transaction(api.runtime) as context:
        await consume_attempts(context, SIGN_UPS_LIMIT, "127.0.0.1", attempt_count=199)
    await post_sign_up(api, email="player200@example.com")

    error = await post_sign_up(api, 429, email="player201@example.com")

    assert "200 sign-ups in an hour" in error["message"]
