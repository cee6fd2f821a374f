from tests.support.accounts import deliver_emails
from tests.support.guests import (
    EMAIL,
    accept_on_web,
    add_entry,
    add_guest,
    find_member,
    get_played_counts,
    invite_guest,
    play_singles,
    receive_invitation_url,
    sign_up_and_confirm,
)
from tests.support.roster import get_roster, insert_members, remove_member


async def test_captain_renames_guest(club):
    guest = await add_guest(club)

    member = await club.captain.patch(f"/members/{guest.member_id}", {"displayName": "Mia Holm"})

    assert (member["displayName"], member["kind"]) == ("Mia Holm", "guest")


async def test_captain_cannot_rename_member_with_account(club):
    path = f"/members/{(await club.add_player()).member_id}"

    error = await club.captain.patch(path, {"displayName": "Mia"}, expected_status=409)

    assert error["code"] == "member_has_account"


async def test_guest_cannot_be_captain(club):
    path = f"/members/{(await add_guest(club)).member_id}"

    error = await club.captain.patch(path, {"role": "captain"}, expected_status=409)

    assert error["code"] == "account_required"


async def test_reminder_does_not_count_guests(club):
    await add_guest(club)
    event = await club.create_event()
    await club.answer_event(event, [club.captain])

    reply = await club.captain.post(f"/events/{event['id']}/remind")

    assert reply["recipientCount"] == 0


async def test_invited_guest_gets_no_league_email_before_accepting(api, club):
    guest = await add_guest(club)
    await invite_guest(club, guest)

    await play_singles(club, guest)

    [email] = await deliver_emails(api, EMAIL)
    assert email.subject == "Zoe Captain invited you to Riverside Padel"


async def test_guest_who_accepts_on_web_keeps_history(api, club):
    guest = await add_guest(club)
    event = await play_singles(club, guest)
    await invite_guest(club, guest)

    await accept_on_web(api, display_name="Mia Holm")

    assert await get_played_counts(club, event) == {"Mia Holm": 1, "Zoe Captain": 1}


async def test_invited_guest_who_signs_up_and_joins_with_code_keeps_history(api, club):
    guest = await add_guest(club)
    event = await play_singles(club, guest)
    await invite_guest(club, guest)
    await deliver_emails(api, EMAIL)
    user = await sign_up_and_confirm(api)

    await user.post("/groups/join", {"code": club.invite_code})

    assert await get_played_counts(club, event) == {"New Player": 1, "Zoe Captain": 1}


async def test_former_member_who_played_as_guest_returns_as_one_member(api, club):
    player = await club.add_player("Sam")
    await remove_member(club, player)
    guest = await add_guest(club)
    event = await play_singles(club, guest)
    await invite_guest(club, guest, player.email)

    await accept_on_web(api, player.email)

    assert await get_played_counts(club, event) == {"Sam": 1, "Zoe Captain": 1}


async def test_guest_of_full_group_can_accept(api, club):
    guest = await add_guest(club)
    await insert_members(club, 498)
    await invite_guest(club, guest)

    await accept_on_web(api)

    assert (await find_member(club, "Mia"))["kind"] == "email"


async def test_guest_cannot_be_invited_at_members_address(club):
    guest = await add_guest(club)

    error = await invite_guest(club, guest, club.captain.email, expected_status=422)

    assert error["fields"]["email"].startswith("A member already has this address.")


async def test_two_guests_cannot_be_invited_at_one_address(club):
    await invite_guest(club, await add_guest(club, "Leo"))

    error = await invite_guest(club, await add_guest(club), expected_status=422)

    assert error["fields"] == {"email": "Another guest is already invited at this address."}


async def test_inviting_guest_reuses_pending_invitation(club):
    await add_entry(club, None, EMAIL)
    guest = await add_guest(club)

    await invite_guest(club, guest)

    [invitation] = (await get_roster(club))["invitations"]
    assert (invitation["guestId"], invitation["inviteeName"]) == (guest.member_id, "Mia")


async def test_named_invitation_goes_to_guest_with_that_name(club):
    guest = await add_guest(club, "Lucía")

    await add_entry(club, "lucia", EMAIL)

    [invitation] = (await get_roster(club))["invitations"]
    assert invitation["guestId"] == guest.member_id


async def test_correcting_guests_address_invalidates_first_link(api, club):
    guest = await add_guest(club)
    await invite_guest(club, guest, "mai@example.com")
    url = await receive_invitation_url(api, "mai@example.com")

    await invite_guest(club, guest)

    assert (await api.client.get(url)).status_code == 404


async def test_removing_guest_revokes_invitation(club):
    guest = await add_guest(club)
    await invite_guest(club, guest)

    await remove_member(club, guest)

    assert (await get_roster(club))["invitations"] == []
