from tests.support.notifications import list_notified_members_and_events
from tests.support.rsvps import get_event
from tests.support.schedule_changes import cancel_event, get_series_status


async def test_cancelled_event_shows_reason(club):
    event = await club.create_event()

    await cancel_event(club, event, reason=" Courts flooded ")

    detail = await get_event(club.captain, event)
    assert (detail["state"], detail["cancelReason"]) == ("cancelled", "Courts flooded")


async def test_reason_is_optional(club):
    event = await club.create_event()

    await cancel_event(club, event)

    assert (await get_event(club.captain, event))["cancelReason"] is None


async def test_everyone_who_is_not_out_is_notified(club):
    event = await club.create_event()
    player_in, player_out, unanswered_player = await club.add_players("ABC")
    await club.answer_event(event, [player_in])
    await club.answer_event(event, [player_out, club.captain], "out")

    await cancel_event(club, event)

    assert await list_notified_members_and_events(club, "eventCancelled") == [
        (player_in.member_id, event["id"]),
        (unanswered_player.member_id, event["id"]),
    ]


async def test_repeated_cancellation_notifies_once(club):
    event = await club.create_event()
    await cancel_event(club, event)

    await cancel_event(club, event)

    assert len(await list_notified_members_and_events(club, "eventCancelled")) == 1


async def test_event_with_approved_result_cannot_be_cancelled(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.record_result(court)

    error = await cancel_event(club, event, expected_status=409)

    assert error["code"] == "event_has_result"


async def test_cancellation_rejects_pending_result(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.submit_result(court)

    await cancel_event(club, event)

    assert (await get_event(club.captain, event))["courts"][0]["result"]["state"] == "rejected"


async def test_cancelling_last_event_finishes_series(club):
    event = await club.create_event(weeks=1)

    await cancel_event(club, event)

    assert await get_series_status(club, event) == "finished"
