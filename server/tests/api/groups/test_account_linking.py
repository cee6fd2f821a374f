from tests.support.accounts import find_tables_containing, receive_code
from tests.support.api import PASSWORD
from tests.support.guests import (
    EMAIL,
    accept_on_web,
    add_email_member,
    add_entry,
    find_member,
    sign_up_and_confirm,
)
from tests.support.roster import remove_member


async def test_confirming_address_links_membership(api, club):
    member = await add_email_member(club)

    user = await sign_up_and_confirm(api)

    [group] = (await user.get("/groups"))["items"]
    assert group["myMemberId"] == member.member_id


async def test_unconfirmed_account_is_not_linked(api, club):
    await api.sign_up(EMAIL)

    await add_email_member(club)

    assert (await find_member(club, "Mia"))["kind"] == "email"


async def test_password_reset_links_membership(api, club):
    member = await add_email_member(club)
    await api.sign_up(EMAIL)
    await api.anonymous.post("/auth/forgot-password", {"email": EMAIL})

    body = {"email": EMAIL, "code": await receive_code(api, EMAIL), "password": PASSWORD}
    await api.anonymous.post("/auth/reset-password", body)

    assert (await find_member(club, "New Player"))["id"] == member.member_id


async def test_accepting_on_web_adds_group_to_confirmed_account(api, club):
    user = await api.create_user(email=EMAIL)
    await add_entry(club, "Mia", EMAIL)

    await accept_on_web(api)

    assert [group["id"] for group in (await user.get("/groups"))["items"]] == [club.group_id]


async def test_removed_member_cannot_rejoin_by_signing_up(api, club):
    await remove_member(club, await add_email_member(club))
    user = await sign_up_and_confirm(api)

    error = await user.post("/groups/join", {"code": club.invite_code}, expected_status=403)

    assert error["code"] == "membership_removed"


async def test_removed_member_who_signs_up_and_is_invited_keeps_membership(api, club):
    member = await add_email_member(club)
    await remove_member(club, member)
    user = await sign_up_and_confirm(api)
    await add_entry(club, "Mia", EMAIL)

    group = await user.post("/groups/join", {"code": club.invite_code})

    assert group["myMemberId"] == member.member_id


async def test_deleting_linked_account_erases_address(api, club):
    await add_email_member(club)
    user = await sign_up_and_confirm(api)

    await user.delete("/me", {"eraseMessages": False})

    assert await find_tables_containing(api, EMAIL) == []


async def test_deleting_unconfirmed_account_with_code_erases_address(api, club):
    await add_email_member(club)
    await api.sign_up(EMAIL)
    await api.client.post("/delete-account", data={"email": EMAIL})

    form = {"email": EMAIL, "code": await receive_code(api, EMAIL)}
    await api.client.post("/delete-account/confirm", data=form)

    assert await find_tables_containing(api, EMAIL) == []
