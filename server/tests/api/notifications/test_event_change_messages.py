"""The automatic messages of an event that was moved, cancelled or edited through its series."""

from tests.support.notifications import list_kinds
from tests.support.rsvps import get_event
from tests.support.schedule_changes import cancel_event, change_event, edit_series


async def test_new_date_repeats_every_automatic_message(club, jobs):
    event = await club.create_event(weeks=1)
    await jobs.run_before(event, hours=24)

    await change_event(club, event, date="2027-01-21")

    moved_event = await get_event(club.captain, event)
    for hours in (120, 48, 24):
        await jobs.run_before(moved_event, hours)
    expected_kinds = ["lastCall", "eventInvite", "eventReminder", "lastCall"]
    assert await list_kinds(club.captain) == expected_kinds


async def test_new_time_on_same_date_repeats_no_message(club, jobs):
    event = await club.create_event(weeks=1)
    await jobs.run_before(event, hours=120)

    await change_event(club, event, startTime="20:00")

    await jobs.run_before(event, hours=100)
    assert await list_kinds(club.captain) == ["eventInvite"]


async def test_invitation_for_new_date_keeps_event_assigned(club, jobs):
    event = await club.create_event(weeks=1)
    await club.publish_courts(event, [club.captain])
    await change_event(club, event, date="2027-01-21")

    await jobs.run_before(await get_event(club.captain, event), hours=120)

    assert (await get_event(club.captain, event))["state"] == "assigned"


async def test_cancellation_stops_automatic_messages(club, jobs):
    event = await club.create_event(weeks=1)

    await cancel_event(club, event)

    await jobs.run_before(event, hours=24)
    assert await list_kinds(club.captain) == ["eventCancelled"]


async def test_series_edit_skips_event_whose_invitation_was_sent(club, jobs):
    event = await club.create_event()
    await jobs.run_before(event, hours=120)

    await edit_series(club, event, startTime="20:00")

    assert (await get_event(club.captain, event))["startsAt"] == event["startsAt"]
