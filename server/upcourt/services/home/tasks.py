"""The open tasks of one member."""

from datetime import timedelta

from sqlalchemy import bindparam, exists, func, or_, select
from sqlalchemy.orm import joinedload

from upcourt.domain.enums import EventState, ResultState, RsvpAnswer
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.event_header import EventHeader
from upcourt.schemas.home import AnswerTask, ApprovalTask, HomeTasks, ScoreTask
from upcourt.services.context import Context
from upcourt.services.courts.published_courts import RESULT_OF_CURRENT_PLAYERS
from upcourt.services.schedule.event_summaries import EVENT_HEADER_BUNDLE, build_event_header
from upcourt.services.schedule.lineups import is_slot_on_full_court

ASSIGNMENT_LEAD_TIME = timedelta(weeks=1)
SCORE_TASK_LIFETIME = timedelta(weeks=2)

PENDING_COUNTS = (
    select(CourtAssignment.event_id, func.count().label("result_count"))
    .join(Result)
    .where(Result.group_id == bindparam("group_id"), Result.state == ResultState.PENDING)
    .group_by(CourtAssignment.event_id)
    .subquery()
)

APPROVAL_TASKS_QUERY = (
    select(EVENT_HEADER_BUNDLE, PENDING_COUNTS.c.result_count)
    .join_from(Event, Series)
    .join(PENDING_COUNTS, PENDING_COUNTS.c.event_id == Event.id)
    .order_by(Event.starts_at)
)

IN_COUNT = (
    select(func.count())
    .where(Rsvp.event_id == Event.id, Rsvp.answer == RsvpAnswer.IN)
    .scalar_subquery()
)

UNPUBLISHED_EVENTS_QUERY = (
    select(Event, IN_COUNT)
    .where(
        Event.group_id == bindparam("group_id"),
        Event.state.in_([EventState.SCHEDULED, EventState.INVITING]),
        Event.ends_at > bindparam("current_time"),
        Event.starts_at < bindparam("starts_before"),
    )
    .order_by(Event.starts_at)
    .options(joinedload(Event.series))
)

REJECT_REASON = (
    select(Result.reject_reason)
    .where(RESULT_OF_CURRENT_PLAYERS)
    .order_by(Result.id.desc())
    .limit(1)
    .scalar_subquery()
)

SCORE_TASKS_QUERY = (
    select(EVENT_HEADER_BUNDLE, CourtAssignment.id, REJECT_REASON)
    .select_from(CourtSlot)
    .join(CourtAssignment)
    .join(CourtAssignment.event)
    .join(Event.series)
    .where(
        CourtSlot.member_id == bindparam("member_id"),
        Event.state == EventState.ASSIGNED,
        Event.starts_at > bindparam("starts_after"),
        or_(Event.starts_at <= bindparam("current_time"), REJECT_REASON.is_not(None)),
        is_slot_on_full_court(),
        ~exists().where(RESULT_OF_CURRENT_PLAYERS, Result.state != ResultState.REJECTED),
    )
    .order_by(Event.starts_at)
)

UNANSWERED_SERIES_QUERY = (
    select(
        Series.id.label("series_id"),
        Series.name.label("series_name"),
        func.count().label("event_count"),
    )
    .join_from(Event, Series)
    .where(
        Event.group_id == bindparam("group_id"),
        Event.id != bindparam("next_event_id"),
        Event.starts_at > bindparam("current_time"),
        Event.state != EventState.CANCELLED,
        ~exists().where(Rsvp.event_id == Event.id, Rsvp.member_id == bindparam("member_id")),
    )
    .group_by(Series.id, Series.name)
    .order_by(func.min(Event.starts_at))
)


async def list_tasks(context: Context, member: Membership, next_event_id: int | None) -> HomeTasks:
    is_captain = member.is_captain
    return HomeTasks(
        results_to_approve=await _list_approval_tasks(context, member) if is_captain else [],
        events_to_assign=await _list_events_to_assign(context, member) if is_captain else [],
        scores_to_enter=await _list_score_tasks(context, member),
        series_to_answer=await _find_answer_task(context, member, next_event_id),
    )


async def _list_approval_tasks(context: Context, captain: Membership) -> list[ApprovalTask]:
    rows = await context.db.execute(APPROVAL_TASKS_QUERY, {"group_id": captain.group_id})
    return [
        ApprovalTask(event=build_event_header(event), result_count=result_count)
        for event, result_count in rows
    ]


async def _list_events_to_assign(context: Context, captain: Membership) -> list[EventHeader]:
    """Return the unpublished events that are full, or fill a court once their reminder is due."""
    current_time = context.get_current_time()
    rows = await context.db.execute(
        UNPUBLISHED_EVENTS_QUERY,
        {
            "group_id": captain.group_id,
            "current_time": current_time,
            "starts_before": current_time + ASSIGNMENT_LEAD_TIME,
        },
    )

    def get_required_count(event: Event) -> int:
        reminder_at = event.starts_at - timedelta(hours=event.series.reminder_hours_before)
        return event.capacity if current_time < reminder_at else event.series.play_type.court_size

    return [
        build_event_header(event)
        for event, in_count in rows
        if in_count >= get_required_count(event)
    ]


async def _list_score_tasks(context: Context, member: Membership) -> list[ScoreTask]:
    """Return the member's recent full courts that have no pending or approved result."""
    current_time = context.get_current_time()
    rows = await context.db.execute(
        SCORE_TASKS_QUERY,
        {
            "member_id": member.id,
            "current_time": current_time,
            "starts_after": current_time - SCORE_TASK_LIFETIME,
        },
    )
    return [
        ScoreTask(
            event=build_event_header(event), assignment_id=assignment_id, reject_reason=reason
        )
        for event, assignment_id, reason in rows
    ]


async def _find_answer_task(
    context: Context, member: Membership, next_event_id: int | None
) -> AnswerTask | None:
    """Return the series with the earliest unanswered event, other than `next_event_id`."""
    if next_event_id is None or member.is_sub:
        return None
    rows = await context.db.execute(
        UNANSWERED_SERIES_QUERY,
        {
            "group_id": member.group_id,
            "member_id": member.id,
            "next_event_id": next_event_id,
            "current_time": context.get_current_time(),
        },
    )
    row = rows.first()
    return AnswerTask.model_validate(row) if row else None
