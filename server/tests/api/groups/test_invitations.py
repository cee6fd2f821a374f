from datetime import timedelta

from tests.support.club import create_club
from tests.support.roster import create_invitation, get_roster, insert_members, invite_emails
from upcourt.services.notifications.deliveries import send_due_deliveries


async def test_invitation_email_goes_to_normalized_address(club, runtime, fakes):
    await invite_emails(club, [" Mia@Example.com "])

    await send_due_deliveries(runtime)

    [email] = fakes.mail.sent_emails
    assert email.recipient == "mia@example.com"


async def test_invitation_email_names_inviter(club, runtime, fakes):
    await invite_emails(club, [" Mia@Example.com "])

    await send_due_deliveries(runtime)

    [email] = fakes.mail.sent_emails
    assert email.subject == "Zoe Captain invited you to Riverside Padel"


async def test_invitation_email_has_invite_link(club, runtime, fakes):
    await invite_emails(club, [" Mia@Example.com "])

    await send_due_deliveries(runtime)

    [email] = fakes.mail.sent_emails
    assert f"/join/{club.invite_code}" in email.text


async def test_invitation_email_escapes_group_name(api, runtime, fakes):
    await invite_emails(await create_club(api, "<b>Aces</b>"), ["mia@example.com"])

    await send_due_deliveries(runtime)

    [email] = fakes.mail.sent_emails
    assert "<b>Aces" not in email.html
    assert "&lt;b&gt;Aces&lt;/b&gt;" in email.html


async def test_invite_skips_members_and_pending_invitations(club):
    await invite_emails(club, ["mia@example.com"])

    reply = await invite_emails(club, [club.captain.email, "mia@example.com", "leo@example.com"])

    assert reply == {"invitedCount": 1, "guestCount": 0}


async def test_invite_counts_repeated_address_once(club):
    reply = await invite_emails(club, ["mia@example.com", "MIA@example.com"])

    assert reply == {"invitedCount": 1, "guestCount": 0}


async def test_invite_rejects_invalid_address(club):
    error = await invite_emails(club, ["mia@example.com", "leo@example"], expected_status=422)

    assert error["fields"] == {"items": "Enter a valid email address."}


async def test_player_sees_no_pending_invitations(club):
    await invite_emails(club, ["mia@example.com"])

    roster = await get_roster(club, await club.add_player())

    assert roster["invitations"] == []


async def test_resend_sends_another_email(club, runtime, fakes):
    invitation_path = await create_invitation(club, "mia@example.com")
    await send_due_deliveries(runtime)

    await club.captain.post(f"{invitation_path}/resend")
    await send_due_deliveries(runtime)

    assert [email.recipient for email in fakes.mail.sent_emails] == ["mia@example.com"] * 2


async def test_revoked_invitation_is_not_emailed(club, runtime, fakes):
    await club.captain.delete(await create_invitation(club, "mia@example.com"))

    await send_due_deliveries(runtime)

    assert fakes.mail.sent_emails == []


async def test_pending_invitations_count_towards_member_limit(club):
    await insert_members(club, 498)
    await invite_emails(club, ["mia@example.com"])

    error = await invite_emails(club, ["leo@example.com"], expected_status=409)

    assert error["message"] == "A group can have up to 500 members, counting those invited."


async def exhaust_email_limit(club):
    """Queue 500 invitation emails, and return the path that would queue one more."""
    resend_path = f"{await create_invitation(club, 'mia@example.com')}/resend"
    await invite_emails(club, [f"player{index}@example.com" for index in range(498)])
    await club.captain.post(resend_path)
    return resend_path


async def test_captain_can_send_500_invitation_emails_a_day(club):
    resend_path = await exhaust_email_limit(club)

    error = await club.captain.post(resend_path, expected_status=429)

    assert error["message"].startswith("You can send 500 invitation emails a day.")


async def test_invitation_email_limit_resets_after_a_day(club, fakes):
    resend_path = await exhaust_email_limit(club)
    fakes.clock.advance_time(timedelta(days=1))

    response = await club.captain.send_request("POST", resend_path)

    assert response.status_code == 204
