from tests.support.club import create_club
from tests.support.guests import add_guest, answer_for_member
from tests.support.roster import remove_member
from tests.support.rsvps import get_event, send_answer


async def get_attendee(user, event):
    attendees = (await get_event(user, event))["attendees"]
    return next(attendee for attendee in attendees if attendee["id"] == user.member_id)


async def test_member_sees_that_captain_answered(club):
    player, event = await club.add_player(), await club.create_event()

    await answer_for_member(club, event, player, "out")

    attendee = await get_attendee(player, event)
    assert (attendee["rsvp"]["answer"], attendee["isAnsweredByCaptain"]) == ("out", True)


async def test_confirming_captains_answer_makes_it_members_own(club):
    player, event = await club.add_player(), await club.create_event()
    await answer_for_member(club, event, player)

    await send_answer(player, event, "in")

    assert not (await get_attendee(player, event))["isAnsweredByCaptain"]


async def test_repeating_members_answer_leaves_it_their_own(club):
    player, event = await club.add_player(), await club.create_event()
    await send_answer(player, event, "in")

    await answer_for_member(club, event, player)

    assert not (await get_attendee(player, event))["isAnsweredByCaptain"]


async def test_captains_offline_answer_yields_to_members_newer_answer(club):
    player, event = await club.add_player(), await club.create_event()
    await send_answer(player, event, "in")

    path = f"/events/{event['id']}/rsvps/{player.member_id}"
    error = await club.captain.put(path, {"answer": "out", "ageMs": 60_000}, expected_status=409)

    assert error["code"] == "answer_outdated"


async def test_guest_joins_waitlist_of_full_event(club):
    event = await club.create_event(playType="singles")
    await club.answer_event(event, await club.add_players("AB"))

    rsvp = await answer_for_member(club, event, await add_guest(club))

    assert rsvp["waitlistPosition"] == 1


async def test_captain_cannot_answer_for_member_of_another_group(api, club):
    outsider = (await create_club(api, "Other Club")).captain

    error = await answer_for_member(club, await club.create_event(), outsider, expected_status=404)

    assert error["code"] == "not_found"


async def test_captain_cannot_answer_for_removed_member(club):
    guest = await add_guest(club)
    await remove_member(club, guest)

    error = await answer_for_member(club, await club.create_event(), guest, expected_status=404)

    assert error["message"] == "That player is no longer in this group."
