from tests.support.guests import sign_up_and_confirm
from tests.support.roster import create_invitation, get_roster, invite_emails
from upcourt.services.notifications.deliveries import send_due_deliveries


async def test_revoked_invitation_cannot_be_accepted(api, club):
    user = await api.create_user()
    invitation_path = await create_invitation(club, user.email)
    await club.captain.delete(invitation_path)

    error = await user.post(f"{invitation_path}/accept", expected_status=404)

    assert error["message"] == "This invitation is no longer open."


async def test_invited_person_finds_invitation_after_signing_up(api, club, runtime):
    await invite_emails(club, ["mia@example.com"])
    await send_due_deliveries(runtime)
    user = await sign_up_and_confirm(api)

    [invitation] = (await user.get("/groups"))["invitations"]

    assert invitation["groupName"] == "Riverside Padel"
    assert invitation["inviterName"] == "Zoe Captain"


async def test_unconfirmed_user_cannot_accept_invitation(api, club):
    invitation_path = await create_invitation(club, "mia@example.com")
    user = await api.sign_up("mia@example.com")

    error = await user.post(f"{invitation_path}/accept", expected_status=403)

    assert error["code"] == "email_unconfirmed"


async def test_user_with_another_address_cannot_accept_invitation(api, club):
    invitation_path = await create_invitation(club, "mia@example.com")
    user = await api.create_user(email="leo@example.com")

    error = await user.post(f"{invitation_path}/accept", expected_status=404)

    assert error["code"] == "not_found"


async def test_accepting_replaces_invitation_with_group(api, club):
    user = await api.create_user()

    await user.post(f"{await create_invitation(club, user.email)}/accept")

    groups = await user.get("/groups")
    assert [group["id"] for group in groups["items"]] == [club.group_id]
    assert groups["invitations"] == []


async def test_declining_deletes_invitation(api, club):
    user = await api.create_user()

    await user.post(f"{await create_invitation(club, user.email)}/decline")

    assert (await get_roster(club))["invitations"] == []


async def test_joining_with_code_deletes_invitation(api, club):
    user = await api.create_user()
    await invite_emails(club, [user.email])

    await user.post("/groups/join", {"code": club.invite_code})

    assert (await get_roster(club))["invitations"] == []
