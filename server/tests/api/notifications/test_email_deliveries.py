import asyncio
from datetime import timedelta
from unittest.mock import patch

from dev.fakes import FIXED_CODE
from upcourt.gateways.errors import PermanentSendError, TemporarySendError
from upcourt.jobs.delivery_workers import run_delivery_workers
from upcourt.models.notifications import DeliveryQueue
from upcourt.services.notifications.attempts import LEASE_DURATION, lease_deliveries
from upcourt.services.notifications.deliveries import send_due_deliveries

OUTAGE = TemporarySendError("connection refused")


async def attempt_deliveries(runtime, send_effect):
    with patch.object(runtime.gateways.mail, "send", side_effect=send_effect) as send:
        await send_due_deliveries(runtime)
    return send


async def test_email_arrives_once_mail_server_is_back(runtime, fakes, jobs, invited_player):
    await attempt_deliveries(runtime, OUTAGE)

    fakes.clock.advance_time(timedelta(seconds=15))

    assert len(await jobs.collect_emails(invited_player)) == 1


async def test_refused_email_is_not_retried(runtime, fakes, jobs, invited_player):
    await attempt_deliveries(runtime, PermanentSendError("550"))

    fakes.clock.advance_time(timedelta(hours=1))

    assert await jobs.collect_emails(invited_player) == []


async def test_unexpected_error_does_not_block_next_delivery(club, runtime, invited_player):
    send = await attempt_deliveries(runtime, [ValueError("unexpected"), None])

    recipients = {call.args[0].recipient for call in send.await_args_list}
    assert recipients == {club.captain.email, invited_player.email}


async def test_no_connection_is_held_while_sending(runtime, invited_player):
    connection_counts = []

    await attempt_deliveries(
        runtime, lambda email: connection_counts.append(runtime.engine.pool.checkedout())
    )

    assert connection_counts == [0, 0]


async def test_code_works_as_soon_as_its_email_is_sent(api, runtime):
    user = await api.sign_up()

    async def confirm_code(email):
        await user.post("/auth/confirm", {"code": FIXED_CODE})

    await attempt_deliveries(runtime, confirm_code)

    assert (await user.get("/me"))["emailVerified"]


async def test_code_is_sent_while_bulk_mail_stalls(api, club, runtime, jobs, event):
    await club.add_players("ABCDEFGH")
    await jobs.run_before(event, hours=120)
    bulk_mail_started, code_sent = asyncio.Event(), asyncio.Event()
    subjects = []

    async def send_email(email):
        if FIXED_CODE not in email.subject:
            bulk_mail_started.set()
            await code_sent.wait()
        subjects.append(email.subject)
        code_sent.set()

    with patch.object(runtime.gateways.mail, "send", send_email):
        async with asyncio.timeout(60), run_delivery_workers(runtime):
            await bulk_mail_started.wait()
            await api.sign_up()
            await code_sent.wait()

    assert FIXED_CODE in subjects[0]


async def test_delivery_of_crashed_worker_is_sent_after_lease(api, runtime, fakes, jobs):
    user = await api.sign_up()
    await lease_deliveries(runtime, DeliveryQueue.CODE_EMAIL, limit=1)
    assert await jobs.collect_emails(user) == []

    fakes.clock.advance_time(LEASE_DURATION)

    assert len(await jobs.collect_emails(user)) == 1


async def test_invite_is_dropped_once_event_has_started(jobs, invited_player, event):
    jobs.set_time_before(event, hours=0)

    assert await jobs.collect_emails(invited_player) == []


async def test_invite_is_dropped_once_member_has_answered(club, jobs, invited_player, event):
    await club.answer_event(event, [invited_player], "out")

    assert await jobs.collect_emails(invited_player) == []


async def test_invite_is_dropped_once_member_is_removed(club, jobs, invited_player):
    await club.captain.delete(f"/members/{invited_player.member_id}")

    assert await jobs.collect_emails(invited_player) == []


async def test_cancellation_replaces_unsent_invite(club, jobs, invited_player, event):
    await club.captain.post(f"/events/{event['id']}/cancel", {"reason": "Rain"})

    [email] = await jobs.collect_emails(invited_player)

    assert email.text.startswith("Event cancelled\n\nRain")


async def test_reminder_replaces_unsent_invite(jobs, invited_player, event):
    await jobs.run_before(event, hours=48)

    [email] = await jobs.collect_emails(invited_player)

    assert email.subject.startswith("Reminder")


async def test_court_email_is_dropped_once_member_is_out(club, jobs, player, event):
    await club.publish_courts(event, [player])

    await club.answer_event(event, [player], "out")

    assert await jobs.collect_emails(player) == []


async def test_names_are_escaped_in_html(club, jobs, player):
    await jobs.run_before(await club.create_event(name="<b>Cup</b>"), hours=120)

    [email] = await jobs.collect_emails(player)

    assert "<b>" not in email.html
    assert "&lt;b&gt;Cup&lt;/b&gt;" in email.html
