from tests.support.accounts import deliver_emails, find_tables_containing
from tests.support.chat import open_direct_thread
from tests.support.guests import (
    EMAIL,
    accept_on_web,
    add_email_member,
    add_entry,
    find_member,
    play_singles,
    publish_singles,
    receive_invitation_url,
)
from tests.support.notifications import find_link
from tests.support.roster import get_roster, insert_members, remove_member
from tests.support.rsvps import get_event


async def receive_reminder(club, event):
    await club.captain.post(f"/events/{event['id']}/remind")
    return (await deliver_emails(club.api, EMAIL))[-1]


async def receive_leave_url(club):
    await add_email_member(club)
    return find_link(await receive_reminder(club, await club.create_event()), "Leave the group")


async def test_invitation_page_prefills_name(api, club):
    await add_entry(club, "Mia", EMAIL)

    response = await api.client.get(await receive_invitation_url(api))

    assert 'value="Mia"' in response.text


async def test_opening_invitation_page_changes_nothing(api, club):
    await add_entry(club, "Mia", EMAIL)

    response = await api.client.get(await receive_invitation_url(api))

    assert response.status_code == 200
    assert await find_member(club, "Mia") is None


async def test_invitation_page_escapes_name(api, club):
    await add_entry(club, '"><b>Mia', EMAIL)

    response = await api.client.get(await receive_invitation_url(api))

    assert 'value="&#34;&gt;&lt;b&gt;Mia"' in response.text


async def test_accepting_adds_member_under_chosen_name(api, club):
    await add_entry(club, "Mia", EMAIL)

    await accept_on_web(api, display_name=" Mia  Holm ")

    member = await find_member(club, "Mia Holm")
    assert (member["kind"], member["email"]) == ("email", EMAIL)


async def test_welcome_page_links_to_the_app_store(api, club):
    await add_entry(club, "Mia", EMAIL)

    response = await accept_on_web(api)

    assert 'href="https://example.com/app-store"' in response.text


async def test_overlong_name_is_reported(api, club):
    await add_entry(club, None, EMAIL)

    response = await accept_on_web(api, display_name="M" * 41)

    assert "Use at most 40 characters." in response.text


async def test_overlong_name_stays_in_its_field(api, club):
    await add_entry(club, None, EMAIL)

    response = await accept_on_web(api, display_name="M" * 41)

    assert "M" * 41 in response.text


async def test_invitation_link_works_once(api, club):
    await add_email_member(club)

    response = await accept_on_web(api, display_name="Someone Else")

    assert response.status_code == 404


async def test_invitation_stays_open_if_the_group_is_full(api, club):
    await add_entry(club, "Mia", EMAIL)
    await insert_members(club, 499)

    response = await accept_on_web(api)

    assert response.status_code == 409
    assert [item["email"] for item in (await get_roster(club))["invitations"]] == [EMAIL]


async def test_altered_invitation_link_is_refused(api, club):
    await add_entry(club, "Mia", EMAIL)
    url = await receive_invitation_url(api)

    response = await api.client.post(url[:-1] + "x", data={"display_name": "Mia"})

    assert response.status_code == 404


async def test_accepting_turns_emails_back_on(api, club):
    await add_entry(club, "Mia", EMAIL)
    [invitation_email] = await deliver_emails(api, EMAIL)
    await api.client.post(find_link(invitation_email, "Unsubscribe"))

    await accept_on_web(api)

    assert (await receive_reminder(club, await club.create_event())).subject.startswith("Reminder")


async def test_member_cannot_be_blocked(club):
    member = await add_email_member(club)

    error = await club.captain.put(f"/members/{member.member_id}/block", expected_status=409)

    assert error["code"] == "cannot_block"


async def test_member_cannot_be_messaged(club):
    member = await add_email_member(club)

    error = await open_direct_thread(club.captain, member, expected_status=403)

    assert error["code"] == "member_unreachable"


async def test_player_does_not_see_address(club):
    await add_email_member(club)

    member = await find_member(club, "Mia", await club.add_player())

    assert member["email"] is None


async def test_member_answers_from_email(api, club):
    await add_email_member(club)
    event = await club.create_event()
    email = await receive_reminder(club, event)

    await api.client.post(find_link(email, "I’m in"), data={"answer": "in"})

    assert (await get_event(club.captain, event))["inCount"] == 1


async def test_answer_page_says_that_captain_answered(api, club):
    await publish_singles(club, await add_email_member(club))
    email = (await deliver_emails(api, EMAIL))[-1]

    response = await api.client.get(find_link(email, "Change your answer"))

    assert "Answered by the captain. See you on court 1." in response.text


async def test_result_email_names_opponent(api, club):
    await play_singles(club, await add_email_member(club))

    email = (await deliver_emails(api, EMAIL))[-1]

    assert "against Zoe Captain. Your games come first." in email.text


async def test_removal_stops_queued_email(api, club):
    member = await add_email_member(club)
    await play_singles(club, member)

    await remove_member(club, member)

    [email] = await deliver_emails(api, EMAIL)
    assert "invited you" in email.subject


async def test_removal_erases_address(api, club):
    await remove_member(club, await add_email_member(club))

    assert await find_tables_containing(api, EMAIL) == []


async def test_removed_member_who_accepts_again_keeps_membership(club):
    member = await add_email_member(club)
    await remove_member(club, member)

    assert await add_email_member(club) == member


async def test_opening_leave_page_changes_nothing(api, club):
    response = await api.client.get(await receive_leave_url(club))

    assert "Leave Riverside Padel?" in response.text
    assert await find_member(club, "Mia") is not None


async def test_leaving_erases_address(api, club):
    await api.client.post(await receive_leave_url(club))

    assert await find_member(club, "Mia") is None
    assert await find_tables_containing(api, EMAIL) == []
