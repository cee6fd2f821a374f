import asyncio
import random

import pytest

from tests.support.notifications import list_notified_member_ids
from tests.support.rsvps import get_event, get_slots, send_answer
from upcourt.models.notifications import NotificationKind


async def test_first_waitlisted_member_gets_the_freed_slot_and_nobody_moves(club):
    event = await club.create_event(courts=2)
    players = await club.add_players("ABCDEFGHIJ")
    await club.publish_courts(event, players)
    expected_slots = await get_slots(club.captain, event)
    expected_slots[players[8].member_id] = expected_slots.pop(players[5].member_id)

    await send_answer(players[5], event, "out")

    assert await get_slots(club.captain, event) == expected_slots


async def test_next_answer_gets_the_freed_slot_before_that_of_a_partial_court(club):
    event = await club.create_event(courts=2)
    players = await club.add_players("ABCDEF")
    sub = await club.add_player(is_sub=True)
    await club.publish_courts(event, players)
    freed_slot = (await get_slots(sub, event))[players[1].member_id]
    await send_answer(players[1], event, "out")

    await send_answer(sub, event, "in")

    assert (await get_slots(sub, event))[sub.member_id] == freed_slot


async def test_out_after_publication_notifies_the_captains(club):
    event = await club.create_event(playType="singles")
    players = await club.add_players("AB")
    await club.publish_courts(event, players)

    await send_answer(players[0], event, "out")

    notified_ids = await list_notified_member_ids(club, NotificationKind.PLAYER_DROPPED_OUT)
    assert notified_ids == [club.captain.member_id]


async def test_out_from_the_waitlist_notifies_no_captain(club):
    event = await club.create_event(playType="singles")
    players = await club.add_players("ABC")
    await club.publish_courts(event, players)

    await send_answer(players[2], event, "out")

    assert await list_notified_member_ids(club, NotificationKind.PLAYER_DROPPED_OUT) == []


@pytest.mark.parametrize("is_published", [True, False])
async def test_member_promoted_from_the_waitlist_is_notified(club, is_published):
    event = await club.create_event(playType="singles")
    players = await club.add_players("ABCD")
    await club.answer_event(event, players)
    if is_published:
        await club.publish_courts(event)

    await send_answer(players[0], event, "out")

    assert await list_notified_member_ids(club, NotificationKind.SPOT_GIVEN) == [
        players[2].member_id
    ]


async def test_slot_with_a_pending_result_is_not_freed(club):
    event = await club.create_event(playType="singles")
    players = await club.add_players("ABC")
    [court] = await club.publish_courts(event, players)
    await club.submit_result(court)

    rsvp = await send_answer(players[0], event, "out")

    assert rsvp["courtNumber"] == 1


async def test_fifty_simultaneous_answers_fill_exactly_the_last_two_slots(club):
    event = await club.create_event(playType="doubles", courts=1)
    await club.publish_courts(event, await club.add_players("AB"))
    players = await club.add_players(f"Player {index}" for index in range(50))

    rsvps = await asyncio.gather(*(send_answer(player, event, "in") for player in players))

    positions = [rsvp["waitlistPosition"] for rsvp in rsvps if rsvp["courtNumber"] is None]
    assert sorted(positions) == list(range(1, 49))
    assert len(await get_slots(club.captain, event)) == 4


def assert_slot_invariants(detail):
    slot_holder_ids = [player["id"] for court in detail["courts"] for player in court["players"]]
    in_ids = {row["id"] for row in detail["attendees"] if row["rsvp"]["answer"] == "in"}
    assert len(slot_holder_ids) == len(set(slot_holder_ids)), "a member holds two slots"
    assert set(slot_holder_ids) <= in_ids, "a member who is not In holds a slot"
    expected_count = min(len(in_ids), detail["capacity"])
    assert len(slot_holder_ids) == expected_count, "a member waits while a slot is open"


@pytest.mark.parametrize("seed", range(4))
async def test_random_season_keeps_the_slot_invariants(club, seed):
    rng = random.Random(seed)
    events = await club.create_events(
        weeks=3,
        courts=2,
        playType=["singles", "doubles"][seed % 2],
        format=rng.choice(["roundRobin", "ladder", "progressive"]),
        assignRule=rng.choice(["ranking", "rotation"]),
        waitlistPolicy=rng.choice(["earliestAnswer", "mostByesFirst"]),
    )
    player_count = events[0]["capacity"] + 3
    players = [await club.add_player(is_sub=rng.random() < 0.25) for _ in range(player_count)]

    for event in events:
        first_players = [club.captain, *rng.sample(players, rng.randint(1, player_count))]
        await club.publish_courts(event, first_players)
        for _ in range(10):
            if rng.random() < 0.1:
                await club.publish_courts(event)
            else:
                await send_answer(rng.choice(players), event, rng.choice(["in", "in", "out"]))
            assert_slot_invariants(await get_event(club.captain, event))
