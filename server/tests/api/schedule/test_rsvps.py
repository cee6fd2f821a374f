import pytest

from tests.support.rsvps import HOUR_MS, get_rsvp, parse_start_time, send_answer
from tests.support.schedule_changes import cancel_event


async def test_answer_is_refused_once_the_event_has_started(club, fakes):
    event = await club.create_event()
    fakes.clock.set_current_time(parse_start_time(event))

    error = await send_answer(club.captain, event, "in", age_ms=HOUR_MS, expected_status=409)

    assert error["code"] == "event_started"


async def test_answer_is_refused_for_a_cancelled_event(club):
    event = await club.create_event()
    await cancel_event(club, event)

    error = await send_answer(club.captain, event, "in", expected_status=409)

    assert error["code"] == "event_cancelled"


@pytest.mark.parametrize(("answer", "age_ms"), [("none", 0), ("in", -1), ("in", 10**15)])
async def test_invalid_answer_is_refused(club, answer, age_ms):
    event = await club.create_event()

    error = await send_answer(club.captain, event, answer, age_ms, expected_status=422)

    assert error["code"] == "invalid_input"


async def test_same_answer_succeeds_after_the_start(club, fakes):
    event = await club.create_event()
    await send_answer(club.captain, event, "in")
    fakes.clock.set_current_time(parse_start_time(event))

    assert (await send_answer(club.captain, event, "in"))["answer"] == "in"


async def test_older_offline_answer_does_not_overwrite_a_newer_one(club):
    event = await club.create_event()
    await send_answer(club.captain, event, "out")

    await send_answer(club.captain, event, "in", age_ms=HOUR_MS, expected_status=409)

    assert (await get_rsvp(club.captain, event))["answer"] == "out"


async def test_offline_answers_delivered_together_end_as_the_later_one(club):
    event = await club.create_event()
    await send_answer(club.captain, event, "in", age_ms=HOUR_MS)

    rsvp = await send_answer(club.captain, event, "out", age_ms=HOUR_MS - 300_000)

    assert rsvp["answer"] == "out"


async def test_older_repeat_does_not_backdate_the_stored_answer(club):
    event = await club.create_event()
    await send_answer(club.captain, event, "out")
    await send_answer(club.captain, event, "out", age_ms=2 * HOUR_MS)

    error = await send_answer(club.captain, event, "in", age_ms=HOUR_MS, expected_status=409)

    assert error["code"] == "answer_outdated"
