"""Drives the notification jobs and reads what the stand-ins recorded."""

import re
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from dev.fakes import Fakes
from tests.support.rsvps import parse_start_time
from upcourt.models.notifications import Notification
from upcourt.services.context import open_transaction
from upcourt.services.notifications.automatic_messages import queue_automatic_messages
from upcourt.services.notifications.deliveries import send_due_deliveries
from upcourt.services.runtime import Runtime


def get_device_token(user):
    return f"device-{user.user_id}"


async def register_device(user, token=None):
    await user.put("/me/device", {"platform": "ios", "token": token or get_device_token(user)})


async def list_notifications(user):
    return (await user.get("/notifications"))["items"]


async def list_kinds(user):
    """Return the kinds of the user's notifications, oldest first."""
    return [item["target"]["kind"] for item in reversed(await list_notifications(user))]


async def list_notified_members_and_events(club, kind):
    """Return (member id, event id) for each notification of `kind`, sorted."""
    async with open_transaction(club.api.runtime) as context:
        rows = await context.db.execute(
            select(Notification.member_id, Notification.event_id).where(Notification.kind == kind)
        )
        return sorted(map(tuple, rows))


async def list_notified_member_ids(club, kind):
    return [member_id for member_id, _ in await list_notified_members_and_events(club, kind)]


def find_link(email, label):
    return re.search(f"{label}: (\\S+)", email.text)[1]


@dataclass
class NotificationJobs:
    runtime: Runtime
    fakes: Fakes

    def set_time_before(self, event, hours):
        starts_at = parse_start_time(event)
        self.fakes.clock.set_current_time(starts_at - timedelta(hours=hours))

    async def run_before(self, event, hours):
        """Run the automatic messages `hours` before the start of `event`."""
        self.set_time_before(event, hours)
        await queue_automatic_messages(self.runtime)

    async def collect_emails(self, user):
        """Send the due deliveries, and return every email of `user` so far."""
        await send_due_deliveries(self.runtime)
        return [email for email in self.fakes.mail.sent_emails if email.recipient == user.email]

    async def collect_pushes(self, user):
        """Send the due deliveries, and return every push of `user` so far."""
        await send_due_deliveries(self.runtime)
        token = get_device_token(user)
        return [sent.push for sent in self.fakes.push.sent_pushes if sent.token.value == token]
