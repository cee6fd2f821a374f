from datetime import timedelta

import pytest

from tests.support.notifications import list_notified_members_and_events
from tests.support.rsvps import get_event, get_rsvp, get_slots, parse_start_time, send_answer


@pytest.fixture
async def event(club):
    """An event with two spots."""
    return await club.create_event(playType="singles", courts=1)


async def test_answers_beyond_capacity_are_waitlisted_in_order(club, event):
    rsvps = [await send_answer(player, event, "in") for player in await club.add_players("ABCD")]

    assert [rsvp["waitlistPosition"] for rsvp in rsvps] == [None, None, 1, 2]


async def test_repeating_in_keeps_the_spot(club, event):
    players = await club.add_players("ABC")
    await club.answer_event(event, players)

    assert (await send_answer(players[0], event, "in"))["waitlistPosition"] is None


async def test_out_then_in_moves_to_the_end_of_the_queue(club, event):
    players = await club.add_players("ABC")
    await club.answer_event(event, players)
    await send_answer(players[0], event, "out")

    assert (await send_answer(players[0], event, "in"))["waitlistPosition"] == 1


async def test_age_of_an_answer_does_not_advance_it_in_the_queue(club, event):
    await club.answer_event(event, await club.add_players("AB"))

    rsvp = await send_answer(club.captain, event, "in", age_ms=86_400_000)

    assert rsvp["waitlistPosition"] == 1


async def test_sub_is_on_standby_before_last_call(club, event):
    sub = await club.add_player(is_sub=True)

    assert (await send_answer(sub, event, "in"))["isStandby"]


async def test_first_publication_ends_standby(club, event):
    sub = await club.add_player(is_sub=True)

    await club.publish_courts(event, [sub, *await club.add_players("AB")])

    rsvp = await get_rsvp(sub, event)
    assert (rsvp["isStandby"], rsvp["waitlistPosition"]) == (False, 1)


async def test_subs_take_the_last_spots_before_a_late_regular(club, fakes):
    event = await club.create_event(playType="doubles", courts=3, lastCallHoursBefore=24)
    early_sub = await club.add_player("Early Sub", is_sub=True)
    late_sub = await club.add_player("Late Sub", is_sub=True)
    late_regular = await club.add_player("Late Regular")
    await club.answer_event(event, [early_sub, *await club.add_players("ABCDEFGHIJ")])
    fakes.clock.set_current_time(parse_start_time(event) - timedelta(hours=24))

    for player in (late_sub, late_regular):
        fakes.clock.advance_time(timedelta(minutes=5))
        await send_answer(player, event, "in")

    attendees = (await get_event(club.captain, event))["attendees"]
    assert [(row["displayName"], row["rsvp"]["waitlistPosition"]) for row in attendees[10:13]] == [
        ("Early Sub", None),
        ("Late Sub", None),
        ("Late Regular", 1),
    ]


@pytest.mark.parametrize(
    ("policy", "expected_byes"), [("mostByesFirst", "EDCBA"), ("earliestAnswer", "EEEEE")]
)
async def test_policy_decides_which_of_five_players_sits_out(club, policy, expected_byes):
    players = dict(zip("ABCDE", await club.add_players("ABCDE"), strict=True))
    byes = ""

    for event in await club.create_events(weeks=5, courts=1, waitlistPolicy=policy):
        await club.publish_courts(event, players.values())
        slots = await get_slots(club.captain, event)
        byes += "".join(name for name, player in players.items() if player.member_id not in slots)

    assert byes == expected_byes


async def test_answering_out_is_not_a_bye(club):
    events = await club.create_events(playType="singles", waitlistPolicy="mostByesFirst")
    *players, absentee = await club.add_players("ABC")
    await send_answer(absentee, events[0], "out")
    await club.publish_courts(events[0], players)
    await club.answer_event(events[1], players)

    assert (await send_answer(absentee, events[1], "in"))["waitlistPosition"] == 1


async def test_member_displaced_by_one_with_more_byes_is_notified(club):
    events = await club.create_events(playType="singles", waitlistPolicy="mostByesFirst")
    first, second, third = await club.add_players("ABC")
    await club.publish_courts(events[0], [first, second, third])

    await club.answer_event(events[1], [first, second, third])

    assert await list_notified_members_and_events(club, "spotLost") == [
        (second.member_id, events[1]["id"])
    ]


async def test_member_promoted_by_change_of_sub_flag_is_notified(club, event):
    first, second, third = await club.add_players("ABC")
    await club.answer_event(event, [first, second, third])

    await club.captain.patch(f"/members/{first.member_id}", {"isSub": True})

    assert await list_notified_members_and_events(club, "spotGiven") == [
        (third.member_id, event["id"])
    ]
