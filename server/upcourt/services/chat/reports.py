"""The captains' review of reports."""

from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from upcourt.errors import ConflictError, ForbiddenError
from upcourt.models.chat import Message, Report, ReportState, Thread
from upcourt.models.groups import Membership
from upcourt.schemas.moderation import ReportedMessage, ReportList, ReportResponse
from upcourt.services.chat.removal import remove_messages
from upcourt.services.chat.threads import lock_thread
from upcourt.services.context import Context
from upcourt.services.groups.members import load_captain_ids

# Applies to the open and to the closed reports separately.
MAX_LISTED_REPORTS = 100


async def count_open_reports(context: Context, group_id: int) -> int:
    counts = await context.db.scalars(
        select(func.count()).where(Report.group_id == group_id, Report.state == ReportState.OPEN)
    )
    return counts.one()


async def list_reports(context: Context, captain: Membership) -> ReportList:
    """Return the latest open reports, then the latest closed ones."""
    latest_reports = (
        select(Report)
        .where(Report.group_id == captain.group_id)
        .options(
            joinedload(Report.message).joinedload(Message.thread),
            joinedload(Report.reported_member),
            joinedload(Report.reporter),
        )
        .order_by(Report.id.desc())
        .limit(MAX_LISTED_REPORTS)
    )
    is_open = Report.state == ReportState.OPEN
    reports = [
        *await context.db.scalars(latest_reports.where(is_open)),
        *await context.db.scalars(latest_reports.where(~is_open)),
    ]
    captain_ids = await load_captain_ids(context, captain.group_id)
    return ReportList(items=[_build_response(report, captain, captain_ids) for report in reports])


async def dismiss_report(context: Context, report: Report, captain: Membership) -> None:
    await _close_report(context, report, captain, ReportState.DISMISSED)


async def remove_reported_message(context: Context, report: Report, captain: Membership) -> None:
    """Remove the message of `report`, and close every open report of that message."""
    is_reported = Message.id == report.message_id
    thread = await context.db.scalar(select(Thread).join(Message).where(is_reported))
    if thread is None:
        raise ConflictError("no_message", "This report is about a member, not a message.")
    # The thread comes first, or two captains who decide reports of one message would deadlock.
    await lock_thread(context, thread)
    await _close_report(context, report, captain, ReportState.ACTIONED)
    await remove_messages(context, thread, is_reported)
    await context.db.execute(
        update(Report)
        .filter_by(message_id=report.message_id, state=ReportState.OPEN)
        .values(state=ReportState.ACTIONED)
    )


async def _close_report(
    context: Context, report: Report, captain: Membership, state: ReportState
) -> None:
    if not _can_decide(report, captain, await load_captain_ids(context, report.group_id)):
        raise ForbiddenError("own_report", "Another captain has to decide a report about you.")
    await context.db.refresh(report, ["state"], with_for_update=True)
    if report.state not in (ReportState.OPEN, state):
        raise ConflictError("report_closed", "This report has already been decided.")
    report.state = state
    context.mark_group_changed(report.group_id)


def _can_decide(report: Report, captain: Membership, captain_ids: set[int]) -> bool:
    return report.reported_member_id != captain.id or captain_ids == {captain.id}


def _build_response(report: Report, captain: Membership, captain_ids: set[int]) -> ReportResponse:
    message = report.message
    return ReportResponse(
        id=report.id,
        state=report.state,
        reason=report.reason,
        created_at=report.created_at,
        reported_member=report.reported_member,
        reporter=None if report.reported_member_id == captain.id else report.reporter,
        message=message and ReportedMessage(text=message.text, thread_type=message.thread.type),
        can_decide=_can_decide(report, captain, captain_ids),
    )
