import asyncio

from tests.support.club import create_club
from tests.support.courts import get_draft, propose_draft
from tests.support.guests import (
    add_guest,
    answer_for_member,
    get_played_counts,
    play_singles,
    publish_singles,
)
from tests.support.notifications import list_kinds
from tests.support.rsvps import get_rsvp, send_answer
from tests.support.schedule_changes import finish_series


async def merge_guest(club, guest, member, expected_status=None):
    path, body = f"/members/{guest.member_id}/merge", {"memberId": member.member_id}
    return await club.captain.post(path, body, expected_status=expected_status)


async def test_merge_moves_results_to_member(club):
    guest = await add_guest(club)
    event = await play_singles(club, guest)

    await merge_guest(club, guest, await club.add_player("Mia Holm"))

    assert await get_played_counts(club, event) == {"Mia Holm": 1, "Zoe Captain": 1}


async def test_merge_moves_results_of_finished_series(club):
    guest = await add_guest(club)
    event = await play_singles(club, guest)
    await finish_series(club, event)
    await club.add_player("Newcomer")

    await merge_guest(club, guest, await club.add_player("Mia Holm"))

    assert await get_played_counts(club, event) == {"Mia Holm": 1, "Zoe Captain": 1}


async def test_merge_keeps_members_own_answer(club):
    guest, player, event = await add_guest(club), await club.add_player(), await club.create_event()
    await answer_for_member(club, event, guest)
    await send_answer(player, event, "out")

    await merge_guest(club, guest, player)

    assert (await get_rsvp(player, event))["answer"] == "out"


async def test_merge_gives_guests_court_to_waitlisted_member(club):
    guest, player = await add_guest(club), await club.add_player()
    event, _ = await publish_singles(club, guest)
    await send_answer(player, event, "in")

    await merge_guest(club, guest, player)

    assert (await get_rsvp(player, event))["courtNumber"] == 1


async def test_merge_keeps_guests_earlier_queue_position(club):
    guest, event = await add_guest(club), await club.create_event(playType="singles")
    *other_players, player = await club.add_players("ABC")
    await answer_for_member(club, event, guest)
    await club.answer_event(event, [*other_players, player])

    await merge_guest(club, guest, player)

    assert (await get_rsvp(player, event))["waitlistPosition"] is None


async def test_merge_frees_guests_court_if_member_answered_out_since(club):
    guest, player = await add_guest(club), await club.add_player()
    event, _ = await publish_singles(club, guest)
    await send_answer(player, event, "out")

    await merge_guest(club, guest, player)

    rsvp = await get_rsvp(player, event)
    assert (rsvp["answer"], rsvp["courtNumber"]) == ("out", None)


async def test_merge_announces_spot_that_duplicate_held(club):
    guest, event = await add_guest(club), await club.create_event(playType="singles")
    player, waitlisted_player = await club.add_players("AB")
    await answer_for_member(club, event, guest)
    await club.answer_event(event, [player, waitlisted_player])

    await merge_guest(club, guest, player)

    assert await list_kinds(waitlisted_player) == ["spotGiven"]


async def test_merge_leaves_member_once_in_draft(club):
    guest, player = await add_guest(club), await club.add_player()
    event = await club.create_event(playType="singles")
    for member in (guest, player):
        await answer_for_member(club, event, member)
    await propose_draft(club, event)

    await merge_guest(club, guest, player)

    [court] = (await get_draft(club, event))["courts"]
    assert court["sideA"] + court["sideB"] == [player.member_id]


async def test_second_simultaneous_merge_finds_no_guest(club):
    path = f"/members/{(await add_guest(club)).member_id}/merge"
    body = {"memberId": club.captain.member_id}

    responses = await asyncio.gather(
        *(club.captain.send_request("POST", path, body) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 404]


async def test_opponents_cannot_be_merged(club):
    guest = await add_guest(club)
    await publish_singles(club, guest)

    error = await merge_guest(club, guest, club.captain, expected_status=422)

    assert error["message"].startswith("They’re both on court at the same event")


async def test_only_guest_can_be_merged_away(club):
    error = await merge_guest(club, await club.add_player(), club.captain, expected_status=409)

    assert error["code"] == "not_a_guest"


async def test_guest_cannot_be_merged_into_another_group(api, club):
    outsider = (await create_club(api, "Other Club")).captain

    error = await merge_guest(club, await add_guest(club), outsider, expected_status=422)

    assert error["fields"] == {"memberId": "Choose another member of this group."}
