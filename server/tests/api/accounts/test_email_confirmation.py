import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import WRONG_CODE, deliver_emails, receive_code


@pytest.fixture
async def user(api):
    return await api.sign_up("ana@example.com")


async def post_code(user, code, expected_status=None):
    return await user.post("/auth/confirm", {"code": code}, expected_status=expected_status)


async def post_wrong_codes(user, attempt_count):
    for _ in range(attempt_count):
        await post_code(user, WRONG_CODE, 422)


async def test_confirmation_keeps_session(api, user):
    await post_code(user, await receive_code(api, user.email))

    assert (await user.get("/groups"))["items"] == []


async def test_repeated_confirmation_succeeds(api, user):
    code = await receive_code(api, user.email)
    await post_code(user, code)

    assert (await post_code(user, code))["emailVerified"] is True


async def test_code_expires_after_30_minutes(api, fakes, user):
    code = await receive_code(api, user.email)
    fakes.clock.advance_time(timedelta(minutes=30))

    error = await post_code(user, code, 422)

    assert error["fields"] == {"code": "That code is wrong or has expired."}


async def test_code_is_accepted_on_fifth_attempt(api, user):
    code = await receive_code(api, user.email)
    await post_wrong_codes(user, 4)

    assert (await post_code(user, code))["emailVerified"] is True


async def test_code_is_refused_on_sixth_attempt(api, user):
    code = await receive_code(api, user.email)
    await post_wrong_codes(user, 5)

    error = await post_code(user, code, 429)

    assert error["message"] == "That’s 5 wrong tries for this code. Please ask for a new one."


async def test_simultaneous_attempts_share_limit_of_five(user):
    responses = await asyncio.gather(
        *(user.send_request("POST", "/auth/confirm", {"code": WRONG_CODE}) for _ in range(8))
    )

    assert Counter(response.status_code for response in responses) == {422: 5, 429: 3}


async def test_resent_code_has_five_new_attempts(api, user):
    await post_wrong_codes(user, 5)
    await user.post("/auth/resend")
    await post_wrong_codes(user, 4)

    profile = await post_code(user, await receive_code(api, user.email))

    assert profile["emailVerified"] is True


async def test_email_is_limited_to_ten_wrong_codes_a_day(api, user):
    for _ in range(2):
        await post_wrong_codes(user, 5)
        await user.post("/auth/resend")

    error = await post_code(user, await receive_code(api, user.email), 429)

    assert error["message"] == "That’s 10 wrong codes in a day. Please try again tomorrow."


async def test_resend_revokes_previous_code(api, user):
    previous_code = await receive_code(api, user.email)

    await user.post("/auth/resend")

    assert "code" in (await post_code(user, previous_code, 422))["fields"]


async def test_recipient_is_limited_to_five_code_emails_an_hour(user):
    for _ in range(4):
        await user.post("/auth/resend")

    error = await user.post("/auth/resend", expected_status=429)

    assert "5 codes an hour" in error["message"]


async def test_corrected_address_is_confirmed_with_its_own_code(api, user):
    await user.put("/auth/email", {"email": "anna@example.com"})

    profile = await post_code(user, await receive_code(api, "anna@example.com"))

    assert (profile["email"], profile["emailVerified"]) == ("anna@example.com", True)


async def test_correction_cancels_unsent_email_to_previous_address(api, user):
    await user.put("/auth/email", {"email": "anna@example.com"})

    assert await deliver_emails(api, "ana@example.com") == []


async def test_code_of_previous_address_does_not_confirm_corrected_address(api, user):
    previous_code = await receive_code(api, user.email)

    await user.put("/auth/email", {"email": "anna@example.com"})

    assert "code" in (await post_code(user, previous_code, 422))["fields"]


async def test_correction_to_same_address_keeps_account(user):
    await user.put("/auth/email", {"email": user.email})

    assert (await user.get("/me"))["id"] == user.user_id


async def test_correction_rejects_email_of_confirmed_account(api, user):
    other_user = await api.create_user()

    error = await user.put("/auth/email", {"email": other_user.email}, expected_status=422)

    assert "email" in error["fields"]


async def test_account_is_limited_to_ten_corrections_an_hour(user):
    for index in range(10):
        await user.put("/auth/email", {"email": f"ana{index}@example.com"})

    error = await user.put("/auth/email", {"email": "anna@example.com"}, expected_status=429)

    assert "10 times an hour" in error["message"]


async def test_confirmed_account_cannot_correct_its_email(api):
    user = await api.create_user()

    error = await user.put("/auth/email", {"email": "other@example.com"}, expected_status=409)

    assert error["code"] == "email_already_confirmed"
