from datetime import UTC, datetime

import pytest

from tests.support.schedule_changes import (
    finish_series,
    get_series_status,
    list_event_values,
)
from upcourt.services.schedule.series_status import finish_ended_series

AFTER_FIRST_EVENT = datetime(2027, 1, 13, tzinfo=UTC)


@pytest.mark.parametrize(("week_count", "expected_status"), [(1, "finished"), (2, "active")])
async def test_series_finishes_after_last_event(club, fakes, runtime, week_count, expected_status):
    event = await club.create_event(weeks=week_count)
    fakes.clock.set_current_time(AFTER_FIRST_EVENT)

    await finish_ended_series(runtime)

    assert await get_series_status(club, event) == expected_status


async def test_series_stays_active_until_pending_result_is_approved(club, fakes, runtime):
    event = await club.create_event(weeks=1, playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    fakes.clock.set_current_time(AFTER_FIRST_EVENT)
    result = await club.submit_result(court)
    await finish_ended_series(runtime)
    assert await get_series_status(club, event) == "active"

    await club.approve_result(result)

    assert await get_series_status(club, event) == "finished"


async def test_late_result_reopens_finished_series(club, fakes, runtime):
    event = await club.create_event(weeks=1, playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    fakes.clock.set_current_time(AFTER_FIRST_EVENT)
    await finish_ended_series(runtime)

    await club.submit_result(court)

    assert await get_series_status(club, event) == "active"


async def test_captain_finishes_series_early(club, fakes):
    event = await club.create_event(weeks=2)
    fakes.clock.set_current_time(AFTER_FIRST_EVENT)

    series = await finish_series(club, event)

    assert series["status"] == "finished"


async def test_finishing_cancels_only_future_events(club, fakes):
    event = await club.create_event(weeks=2)
    fakes.clock.set_current_time(AFTER_FIRST_EVENT)

    await finish_series(club, event)

    assert await list_event_values(club, event, "state") == ["scheduled", "cancelled"]


async def test_finishing_keeps_future_event_with_result(club):
    event = await club.create_event(weeks=2, playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.record_result(court)

    await finish_series(club, event)

    assert await list_event_values(club, event, "state") == ["played", "cancelled"]
