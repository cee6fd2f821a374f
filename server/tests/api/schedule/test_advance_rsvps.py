from datetime import timedelta

from tests.support.club import create_club
from tests.support.rsvps import HOUR_MS, get_rsvp, parse_start_time, send_answer
from tests.support.schedule_changes import cancel_event


async def answer_in_advance(user, events, answer="in", age_ms=0, expected_status=None):
    body = {"eventIds": [event["id"] for event in events], "answer": answer, "ageMs": age_ms}
    return await user.post("/rsvps/advance", body, expected_status=expected_status)


async def list_answers(user, series_id):
    events = (await user.get(f"/series/{series_id}/events"))["items"]
    return [event["myRsvp"]["answer"] for event in events]


async def test_advance_rsvp_answers_exactly_the_selected_events(club):
    events = await club.create_events(weeks=10)

    await answer_in_advance(club.captain, events[2:6])

    answers = await list_answers(club.captain, events[0]["seriesId"])
    assert answers == ["none"] * 2 + ["in"] * 4 + ["none"] * 4


async def test_single_answer_overwrites_an_advance_rsvp(club):
    events = await club.create_events(weeks=3)
    await answer_in_advance(club.captain, events)

    await send_answer(club.captain, events[1], "out")

    assert await list_answers(club.captain, events[0]["seriesId"]) == ["in", "out", "in"]


async def test_advance_rsvp_reports_each_skipped_event_with_its_reason(club, fakes):
    started, cancelled, answered, open_event = events = await club.create_events(weeks=4)
    await send_answer(club.captain, started, "in")
    await cancel_event(club, cancelled)
    fakes.clock.set_current_time(parse_start_time(started) + timedelta(minutes=1))
    await send_answer(club.captain, answered, "out")

    reply = await answer_in_advance(club.captain, events, "in", age_ms=HOUR_MS)

    assert reply == {
        "appliedEventIds": [open_event["id"]],
        "skippedEvents": [
            {"eventId": started["id"], "message": "This event has already started."},
            {"eventId": cancelled["id"], "message": "This event was cancelled."},
            {"eventId": answered["id"], "message": "A newer answer has been given since then."},
        ],
    }


async def test_advance_out_passes_a_published_slot_to_the_waitlist(club):
    events = await club.create_events(playType="singles")
    players = await club.add_players("ABC")
    await club.publish_courts(events[0], players)

    await answer_in_advance(players[0], events, "out")

    assert (await get_rsvp(players[2], events[0]))["courtNumber"] == 1


async def test_advance_rsvp_with_an_event_of_another_group_stores_nothing(api, club):
    event = await club.create_event()
    foreign_event = await (await create_club(api)).create_event()

    await answer_in_advance(club.captain, [event, foreign_event], expected_status=404)

    assert (await get_rsvp(club.captain, event))["answer"] == "none"
