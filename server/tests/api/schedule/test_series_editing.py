from datetime import UTC, datetime

from tests.support.courts import get_draft, propose_draft
from tests.support.notifications import list_notified_members_and_events
from tests.support.rsvps import get_event, get_rsvp
from tests.support.schedule_changes import (
    cancel_event,
    change_event,
    create_venue,
    edit_series,
    finish_series,
    list_event_values,
)


async def list_start_times(club, event):
    return [starts_at[11:16] for starts_at in await list_event_values(club, event, "startsAt")]


async def test_edit_changes_event_in_place(club):
    event = await club.create_event()
    await club.answer_event(event, [club.captain])
    venue = await create_venue(club)

    await edit_series(club, event, firstDate="2027-01-14", weekday=4, venueId=venue["id"], courts=2)

    detail = await get_event(club.captain, event)
    assert detail["startsAt"] == "2027-01-14T19:00:00Z"
    assert (detail["venue"], detail["courtCount"]) == (venue, 2)


async def test_edit_keeps_rsvps(club):
    event = await club.create_event()
    await club.answer_event(event, [club.captain])
    venue = await create_venue(club)

    await edit_series(club, event, firstDate="2027-01-14", weekday=4, venueId=venue["id"], courts=2)

    detail = await get_event(club.captain, event)
    assert detail["inCount"] == 1


async def test_edit_keeps_time_zone(club):
    event = await club.create_event(timeZone="Europe/Madrid")

    await edit_series(club, event, startTime="20:00", timeZone="Asia/Tokyo")

    assert (await get_event(club.captain, event))["startsAt"] == "2027-01-12T20:00:00+01:00"


async def test_edit_skips_past_published_and_customized_events(club, fakes):
    past_event, published_event, customized_event, _ = await club.create_events(weeks=4)
    fakes.clock.set_current_time(datetime(2027, 1, 13, tzinfo=UTC))
    await club.publish_courts(published_event, [club.captain])
    await change_event(club, customized_event, startTime="18:00")

    reply = await edit_series(club, past_event, startTime="20:00")

    assert await list_start_times(club, past_event) == ["19:00", "19:00", "18:00", "20:00"]
    assert (reply["changedEventCount"], reply["unchangedEventCount"]) == (1, 3)


async def test_rename_changes_no_event(club):
    event = await club.create_event()
    await club.answer_event(event, [club.captain])

    reply = await edit_series(club, event, name="Spring League")

    assert (reply["name"], reply["changedEventCount"]) == ("Spring League", 0)


async def test_rename_notifies_nobody(club):
    event = await club.create_event()
    await club.answer_event(event, [club.captain])

    await edit_series(club, event, name="Spring League")

    assert await list_notified_members_and_events(club, "seriesChanged") == []


async def test_respondents_are_notified_once_with_their_first_event(club):
    first_event, second_event, _ = await club.create_events()
    ana, ben, _ = await club.add_players("ABC")
    await club.answer_event(first_event, [ana])
    await club.answer_event(second_event, [ana, ben], "out")

    await edit_series(club, first_event, startTime="20:00")

    assert await list_notified_members_and_events(club, "seriesChanged") == [
        (ana.member_id, first_event["id"]),
        (ben.member_id, second_event["id"]),
    ]


async def test_edit_that_moves_event_into_past_changes_nothing(club):
    event = await club.create_event(weeks=2)

    error = await edit_series(
        club, event, firstDate="2026-12-29", startTime="20:00", expected_status=422
    )

    assert error["fields"]["firstDate"].startswith("Week 1 would move into the past.")
    assert await list_start_times(club, event) == ["19:00", "19:00"]


async def test_shortening_cancels_surplus_events(club):
    event = await club.create_event(weeks=3)

    reply = await edit_series(club, event, weeks=1)

    assert await list_event_values(club, event, "state") == ["scheduled", "cancelled", "cancelled"]
    assert (reply["changedEventCount"], reply["unchangedEventCount"]) == (2, 1)


async def test_only_events_that_shortening_cancels_are_surplus(club):
    first_event, second_event, _ = await club.create_events(weeks=3)
    await cancel_event(club, second_event)

    await edit_series(club, first_event, weeks=2)

    assert await list_event_values(club, first_event, "isSurplus") == [False, False, True]


async def test_shortening_notifies_each_member_once(club):
    first_event, second_event, _ = await club.create_events(weeks=3)

    await edit_series(club, first_event, weeks=1)

    expected_notifications = [(club.captain.member_id, second_event["id"])]
    assert await list_notified_members_and_events(club, "seriesShortened") == expected_notifications


async def test_lengthening_restores_and_adds_weeks(club):
    event = await club.create_event(weeks=2)
    await edit_series(club, event, weeks=1)

    reply = await edit_series(club, event, weeks=3)

    assert await list_event_values(club, event, "state") == ["scheduled"] * 3
    assert (reply["changedEventCount"], reply["unchangedEventCount"]) == (2, 1)


async def test_lengthening_does_not_restore_event_that_captain_cancelled(club):
    first_event, second_event = await club.create_events(weeks=2)
    await cancel_event(club, second_event)
    await edit_series(club, first_event, weeks=1)

    await edit_series(club, first_event, weeks=2)

    assert (await get_event(club.captain, second_event))["state"] == "cancelled"


async def test_lengthening_reopens_ended_series_with_future_weeks_only(club):
    event = await club.create_event(firstDate="2026-12-22", weeks=1)

    reply = await edit_series(club, event, weeks=3)

    assert reply["status"] == "active"
    assert await list_event_values(club, event, "weekNumber") == [1, 3]


async def test_series_finished_by_captain_cannot_be_lengthened(club):
    event = await club.create_event(weeks=2)
    await finish_series(club, event)

    error = await edit_series(club, event, weeks=3, expected_status=422)

    assert list(error["fields"]) == ["weeks"]


async def test_rename_does_not_restore_events_of_finished_series(club):
    event = await club.create_event(weeks=1)
    await finish_series(club, event)

    await edit_series(club, event, name="Autumn League")

    assert await list_event_values(club, event, "state") == ["cancelled"]


async def test_points_change_rebuilds_standings(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.record_result(court)

    await edit_series(club, event, pointsWin=3, pointsLoss=1)

    assert [row["points"] for row in await club.get_standings(event)] == [3, 1, 0]


async def test_change_to_ladder_gives_next_courts(club):
    event = await club.create_event(playType="singles", format="roundRobin", courts=2)
    [court, _] = await club.publish_courts(event, await club.add_players("ABCD"))
    await club.record_result(court)

    await edit_series(club, event, format="ladder")

    standings = await club.get_standings(event)
    next_court_numbers = {row["displayName"]: row["nextCourtNumber"] for row in standings}
    assert (next_court_numbers["A"], next_court_numbers["B"]) == (1, 2)


async def test_play_type_change_is_refused_once_courts_are_published(club):
    event = await club.create_event(playType="doubles")
    await club.publish_courts(event, [club.captain])

    error = await edit_series(club, event, playType="singles", expected_status=422)

    assert list(error["fields"]) == ["playType"]


async def test_play_type_change_discards_drafts(club):
    event = await club.create_event(playType="doubles")
    await club.answer_event(event, await club.add_players("ABCD"))
    await propose_draft(club, event)

    await edit_series(club, event, playType="singles")

    [court] = (await get_draft(club, event))["courts"]
    assert (len(court["sideA"]), len(court["sideB"])) == (1, 1)


async def test_fewer_courts_notify_member_who_loses_spot(club):
    event = await club.create_event(playType="singles", courts=2)
    players = await club.add_players("ABC")
    await club.answer_event(event, players)

    await edit_series(club, event, courts=1)

    assert await list_notified_members_and_events(club, "spotLost") == [
        (players[2].member_id, event["id"])
    ]


async def test_later_last_call_keeps_spot_of_placed_sub(club, fakes):
    event = await club.create_event(lastCallHoursBefore=24)
    sub = await club.add_player(is_sub=True)
    await club.answer_event(event, [sub])
    fakes.clock.set_current_time(datetime(2027, 1, 11, 20, tzinfo=UTC))

    await edit_series(club, event, lastCallHoursBefore=6)

    assert (await get_rsvp(sub, event))["isStandby"] is False


async def test_edit_that_moves_event_onto_published_one_is_refused(club):
    event = await club.create_event(firstDate="2027-01-19")
    await club.publish_courts(event, [club.captain])

    error = await edit_series(club, event, firstDate="2027-01-12", expected_status=422)

    assert error["message"].startswith("Week 2 would clash with week 1")
