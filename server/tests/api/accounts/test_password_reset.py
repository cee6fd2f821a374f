import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    WRONG_CODE,
    deliver_emails,
    post_reset,
    post_sign_in,
    receive_code,
    request_reset_code,
)
from tests.support.api import PASSWORD, ApiUser


@pytest.fixture
async def user(api):
    return await api.create_user()


async def exceed_reset_limits(api, email):
    """Request six codes, enter wrong ones after the first three, and return every reply."""
    code_request = ("/auth/forgot-password", {"email": email})
    attempt = ("/auth/reset-password", {"email": email, "code": WRONG_CODE, "password": PASSWORD})
    replies = []
    for path, body in [code_request, *[attempt] * 6] * 3 + [code_request] * 3:
        response = await api.anonymous.send_request("POST", path, body)
        replies.append((response.status_code, response.text))
        await deliver_emails(api, email)
    return replies


async def test_reset_replaces_password(api, user):
    await post_reset(api, user.email, await request_reset_code(api, user.email))

    await post_sign_in(api, user.email, PASSWORD, expected_status=422)
    assert "token" in await post_sign_in(api, user.email, NEW_PASSWORD)


async def test_reset_starts_session(api, user):
    session = await post_reset(api, user.email, await request_reset_code(api, user.email))

    assert (await ApiUser(api.client, session["token"]).get("/me"))["id"] == user.user_id


async def test_reset_revokes_previous_tokens(api, user):

    await post_reset(api, user.email, await request_reset_code(api, user.email))

    await user.get("/me", expected_status=401)


async def test_reset_code_works_once(api, user):
    code = await request_reset_code(api, user.email)
    await post_reset(api, user.email, code)

    assert "code" in (await post_reset(api, user.email, code, 422))["fields"]


async def test_reset_replies_are_same_for_known_and_unknown_email_at_every_limit(api, user):
    known_replies = await exceed_reset_limits(api, user.email)
    unknown_replies = await exceed_reset_limits(api, "unknown@example.com")

    assert known_replies == unknown_replies
    assert len({text for status, text in known_replies if status == 429}) == 3


async def test_unknown_address_receives_no_email(api):
    await api.anonymous.post("/auth/forgot-password", {"email": "unknown@example.com"})

    assert await deliver_emails(api, "unknown@example.com") == []


async def test_confirmation_code_does_not_reset_password(api):
    user = await api.sign_up()

    error = await post_reset(api, user.email, await receive_code(api, user.email), 422)

    assert "code" in error["fields"]


async def test_reset_confirms_email(api):
    user = await api.sign_up()

    session = await post_reset(api, user.email, await request_reset_code(api, user.email))

    assert session["user"]["emailVerified"] is True


async def test_email_correction_revokes_reset_code(api):
    user = await api.sign_up("ana@example.com")
    code = await request_reset_code(api, "ana@example.com")

    await user.put("/auth/email", {"email": "ben@example.com"})

    assert "code" in (await post_reset(api, "ben@example.com", code, 422))["fields"]
