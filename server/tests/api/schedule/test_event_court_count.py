import asyncio

from tests.support.courts import get_draft, propose_draft, publish_draft
from tests.support.notifications import list_notified_members_and_events
from tests.support.rsvps import get_event
from tests.support.schedule_changes import change_event


async def publish_singles(club, court_count, names):
    """The players answer In in the order of `names`, and rank in alphabetical order."""
    event = await club.create_event(playType="singles", courts=court_count)
    players = await club.add_players(names)
    courts = await club.publish_courts(event, players)
    return event, dict(zip(names, players, strict=True)), courts


async def list_court_names(club, event):
    courts = (await get_event(club.captain, event))["courts"]
    return [{player["displayName"] for player in court["players"]} for court in courts]


async def test_added_court_is_filled_from_waitlist(club):
    event, _, _ = await publish_singles(club, 1, "ABCDE")

    await change_event(club, event, courtCount=2)

    assert await list_court_names(club, event) == [{"A", "B"}, {"C", "D"}]


async def test_added_court_notifies_waitlist_of_unpublished_event(club):
    event = await club.create_event(playType="singles", courts=1)
    players = await club.add_players("ABC")
    await club.answer_event(event, players)

    await change_event(club, event, courtCount=2)

    assert await list_notified_members_and_events(club, "spotGiven") == [
        (players[2].member_id, event["id"])
    ]


async def test_court_added_to_draft_is_filled_on_publication(club):
    event = await club.create_event(playType="singles", courts=1)
    await club.answer_event(event, await club.add_players("ABCD"))
    await propose_draft(club, event)
    await change_event(club, event, courtCount=2)
    draft = await get_draft(club, event)

    await publish_draft(club, draft)

    assert await list_court_names(club, event) == [{"A", "B"}, {"C", "D"}]


async def test_court_count_change_outdates_open_draft(club):
    event = await club.create_event(courts=2)
    await club.answer_event(event, [club.captain])
    draft = await propose_draft(club, event)

    await change_event(club, event, courtCount=1)

    error = await publish_draft(club, draft, expected_status=409)
    assert error["code"] == "courts_outdated"


async def test_earliest_answers_keep_playing_when_court_is_dropped(club):
    event, _, _ = await publish_singles(club, 2, "ADBC")

    await change_event(club, event, courtCount=1)

    assert await list_court_names(club, event) == [{"A", "D"}]


async def test_dropped_court_notifies_players_who_lose_their_spot(club):
    event, players, _ = await publish_singles(club, 2, "ADBC")

    await change_event(club, event, courtCount=1)

    expected_notifications = [(players[name].member_id, event["id"]) for name in "BC"]
    assert await list_notified_members_and_events(club, "spotLost") == expected_notifications


async def test_player_of_dropped_court_takes_open_slot(club):
    event, players, _ = await publish_singles(club, 2, "ABCD")
    await club.answer_event(event, [players["B"]], "out")

    await change_event(club, event, courtCount=1)

    assert await list_court_names(club, event) == [{"A", "C"}]


async def test_court_with_result_cannot_be_dropped(club):
    event, _, courts = await publish_singles(club, 2, "ABCD")
    await club.submit_result(courts[1])

    error = await change_event(club, event, courtCount=1, expected_status=422)

    assert error["fields"] == {"courtCount": "Court 2 has a score, so it can’t be dropped."}


async def test_court_with_result_keeps_players_who_answered_last(club):
    event, _, courts = await publish_singles(club, 2, "CDAB")
    await club.submit_result(courts[0])

    await change_event(club, event, courtCount=1)

    assert await list_court_names(club, event) == [{"A", "B"}]


async def test_event_is_played_once_its_unplayed_court_is_dropped(club):
    event, _, courts = await publish_singles(club, 2, "ABCD")
    await club.record_result(courts[0])

    await change_event(club, event, courtCount=1)

    assert (await get_event(club.captain, event))["state"] == "played"


async def test_answers_during_court_count_change_fill_every_slot(club):
    event, _, _ = await publish_singles(club, 1, "AB")
    late_players = await club.add_players("CDEF")

    await asyncio.gather(
        change_event(club, event, courtCount=2),
        *(club.answer_event(event, [player]) for player in late_players),
    )

    assert [len(names) for names in await list_court_names(club, event)] == [2, 2]


async def test_sub_of_dropped_court_still_counts_in_standings(club):
    event, players, _ = await publish_singles(club, 2, "AB")
    sub = await club.add_player("S", is_sub=True)
    await club.answer_event(event, [sub])
    _, court = (await get_event(club.captain, event))["courts"]
    slot_path = f"/assignments/{court['id']}/slots/{sub.member_id}"
    await club.captain.patch(slot_path, {"countsInStandings": True})
    await club.answer_event(event, [players["B"]], "out")

    await change_event(club, event, courtCount=1)

    [court] = (await get_event(club.captain, event))["courts"]
    counts = {player["displayName"]: player["countsInStandings"] for player in court["players"]}
    assert counts == {"A": True, "S": True}
