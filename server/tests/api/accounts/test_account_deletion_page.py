import re
from unittest.mock import Mock

import pytest

from tests.support.accounts import WRONG_CODE, find_tables_containing, receive_code
from tests.support.chat import get_group_thread, send_message


async def post_form(api, path="", **fields):
    return await api.client.post(f"/delete-account{path}", data=fields)


async def request_credentials(api, user):
    await post_form(api, email=user.email)
    return {"email": user.email, "code": await receive_code(api, user.email)}


async def test_first_page_asks_for_email(api):
    response = await api.client.get("/delete-account")

    assert 'name="email"' in response.text


async def test_invalid_email_is_reported(api):
    response = await post_form(api, email="<b>ana")

    assert "Enter a valid email address." in response.text


async def test_invalid_email_is_kept_as_text(api):
    response = await post_form(api, email="<b>ana")

    assert 'value="&lt;b&gt;ana"' in response.text


async def test_overlong_email_is_refused_before_the_slow_validator(api, monkeypatch):
    validate_email = Mock()
    monkeypatch.setattr("upcourt.schemas.base.validate_email", validate_email)

    response = await post_form(api, email="\u0f73" * 20_000 + "@example.com")

    assert response.status_code == 422
    validate_email.assert_not_called()


async def test_code_page_is_same_for_known_and_unknown_email(api):
    unknown_response = await post_form(api, email="ana@example.com")
    await api.create_user(email="ana@example.com")

    known_response = await post_form(api, email="ana@example.com")

    assert known_response.text == unknown_response.text


async def test_sixth_code_request_in_an_hour_shows_limit(api):
    for _ in range(5):
        await post_form(api, email="ana@example.com")

    response = await post_form(api, email="ana@example.com")

    assert 'role="alert">We can send 5 codes an hour' in response.text


@pytest.mark.parametrize("path", ["/code", "/confirm"])
async def test_wrong_code_shows_error(api, path):
    credentials = await request_credentials(api, await api.create_user())

    response = await post_form(api, path, **credentials | {"code": WRONG_CODE})

    assert 'role="alert">That code is wrong or has expired.' in response.text


async def test_reset_code_does_not_delete_account(api):
    user = await api.create_user()
    await api.anonymous.post("/auth/forgot-password", {"email": user.email})

    await post_form(api, "/confirm", email=user.email, code=await receive_code(api, user.email))

    assert (await user.get("/me"))["id"] == user.user_id


async def test_confirmation_page_names_groups_that_would_be_deleted(api, club):
    response = await post_form(api, "/code", **await request_credentials(api, club.captain))

    assert "<li>Riverside Padel</li>" in response.text


async def test_keep_link_says_that_nothing_was_deleted(api):
    page = await post_form(api, "/code", **await request_credentials(api, await api.create_user()))

    response = await api.client.get(re.search(r'href="([^"]+)">Keep my account', page.text)[1])

    assert "<h1>Nothing was deleted</h1>" in response.text


async def test_confirmation_deletes_account(api):
    user = await api.create_user()
    credentials = await request_credentials(api, user)
    await post_form(api, "/code", **credentials)

    await post_form(api, "/confirm", **credentials)

    assert await find_tables_containing(api, user.email) == []


async def test_confirmation_erases_messages_on_request(api, club):
    player = await club.add_player()
    await send_message(player, await get_group_thread(club), "See you")

    await post_form(api, "/confirm", **await request_credentials(api, player), erase_messages="on")

    assert await find_tables_containing(api, "See you") == []
