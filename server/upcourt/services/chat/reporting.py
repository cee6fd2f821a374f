"""Reporting a message or a member to the captains."""

from datetime import timedelta

from sqlalchemy import select

from upcourt.errors import ConflictError
from upcourt.models.chat import Message, Report, ReportState
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.services.context import Context
from upcourt.services.groups.members import load_captain_ids
from upcourt.services.notifications.queue import notify_members
from upcourt.services.rate_limits import RateLimit, consume_attempts

REPORT_LIMIT = RateLimit(
    name="report",
    max_attempts=30,
    window=timedelta(hours=1),
    message="You can send up to 30 reports an hour. Please try again later.",
)


async def report_message(
    context: Context, reporter: Membership, message: Message, reason: str
) -> None:
    await report_member(context, reporter, message.sender_id, reason, message_id=message.id)


async def report_member(
    context: Context,
    reporter: Membership,
    member_id: int,
    reason: str,
    *,
    message_id: int | None = None,
) -> None:
    """Open a report and notify the captains. Repeating an open report adds nothing."""
    if member_id == reporter.id:
        raise ConflictError("cannot_report", "You can’t report yourself.")
    values = {
        "group_id": reporter.group_id,
        "state": ReportState.OPEN,
        "reporter_id": reporter.id,
        "reported_member_id": member_id,
        "message_id": message_id,
        "reason": reason,
    }
    if await context.db.scalar(select(Report.id).filter_by(**values)):
        return
    await consume_attempts(context, REPORT_LIMIT, str(reporter.id))
    context.db.add(Report(**values, created_at=context.get_current_time()))
    captain_ids = await load_captain_ids(context, reporter.group_id)
    await notify_members(context, NotificationKind.REPORT_OPENED, captain_ids - {reporter.id})
    context.mark_group_changed(reporter.group_id)
