from tests.support.rsvps import get_event


async def test_published_court_appears_in_schedule(club):
    players = await club.add_players("ABCD")
    await club.publish_courts(await club.create_event(), players)

    schedule = await players[0].get(f"/groups/{club.group_id}/events")

    assert [event["myRsvp"]["courtNumber"] for event in schedule["items"]] == [1, None, None]


async def test_event_is_played_once_its_only_court_is_approved(club):
    event = await club.create_event(courts=1)
    [court] = await club.publish_courts(event, await club.add_players("ABCD"))

    await club.record_result(court)

    detail = await get_event(club.captain, event)
    assert detail["state"] == "played"


async def test_approved_result_ranks_winners_first(club):
    event = await club.create_event(assignRule="ranking")
    [court] = await club.publish_courts(event, await club.add_players("ABCD"))

    await club.record_result(court, "6-3 6-4")

    standings = await club.get_standings(event)
    assert [(row["displayName"], row["points"]) for row in standings[:2]] == [("A", 2), ("D", 2)]
