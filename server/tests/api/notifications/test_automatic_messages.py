import asyncio

from tests.support.notifications import list_kinds
from tests.support.rsvps import get_event
from upcourt.services.notifications.automatic_messages import queue_automatic_messages


async def test_nothing_is_sent_before_invite_time(jobs, player, event):
    await jobs.run_before(event, hours=121)

    assert await list_kinds(player) == []


async def test_each_step_is_sent_once(jobs, player, event):
    for hours in (120, 119, 48, 47, 24, 23):
        await jobs.run_before(event, hours)

    assert await list_kinds(player) == ["eventInvite", "eventReminder", "lastCall"]


async def test_invite_moves_event_to_inviting(invited_player, event):
    assert (await get_event(invited_player, event))["state"] == "inviting"


async def test_invite_keeps_published_event_assigned(club, jobs, player, event):
    await club.publish_courts(event, [player])

    await jobs.run_before(event, hours=120)

    assert (await get_event(player, event))["state"] == "assigned"


async def test_member_who_is_out_gets_only_last_call(club, jobs, player, event):
    await club.answer_event(event, [player], "out")

    for hours in (120, 48, 24):
        await jobs.run_before(event, hours)

    assert await list_kinds(player) == ["lastCall"]


async def test_member_who_is_in_gets_no_step(club, jobs, player, event):
    await club.answer_event(event, [player])

    await jobs.run_before(event, hours=24)

    assert await list_kinds(player) == []


async def test_full_event_sends_reminder_as_latest_applicable_step(club, jobs, player, event):
    await club.answer_event(event, await club.add_players("AB"))

    await jobs.run_before(event, hours=24)

    assert await list_kinds(player) == ["eventReminder"]


async def test_last_call_is_stamped_even_when_event_is_full(club, jobs, player, event):
    await club.answer_event(event, [player, club.captain])
    await jobs.run_before(event, hours=24)
    await club.answer_event(event, [player], "out")

    await jobs.run_before(event, hours=23)

    assert await list_kinds(player) == []


async def test_last_call_tells_standby_sub_about_spot(club, jobs, event):
    sub = await club.add_player(is_sub=True)
    await club.answer_event(event, [sub])

    await jobs.run_before(event, hours=24)

    assert await list_kinds(sub) == ["spotGiven"]


async def test_cancelled_event_sends_no_step(club, jobs, player, event):
    await club.captain.post(f"/events/{event['id']}/cancel", {})

    await jobs.run_before(event, hours=24)

    assert await list_kinds(player) == ["eventCancelled"]


async def test_simultaneous_runs_send_one_message(runtime, jobs, player, event):
    jobs.set_time_before(event, hours=120)

    await asyncio.gather(queue_automatic_messages(runtime), queue_automatic_messages(runtime))
    await asyncio.gather(jobs.collect_emails(player), jobs.collect_emails(player))

    assert await list_kinds(player) == ["eventInvite"]
    assert len(await jobs.collect_emails(player)) == 1


async def test_downtime_yields_one_message_per_upcoming_event(club, jobs, player, event):
    await club.create_event(name="Past", firstDate="2027-01-11", weekday=1, weeks=1)
    await club.create_event(name="Later", firstDate="2027-01-15", weekday=5, weeks=1)

    await jobs.run_before(event, hours=2)

    assert sorted(email.subject for email in await jobs.collect_emails(player)) == [
        "Are you in? · Later, Fri 15 Jan, 19:00",
        "Last call: players needed · Winter League, Tue 12 Jan, 19:00",
    ]
