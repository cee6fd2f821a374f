"""The results to approve, courts to assign and scores to enter of one member."""

from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, case, exists, func, or_, select, union
from sqlalchemy.orm import aliased, contains_eager

from upcourt.domain.enums import EventState, ResultState, RsvpAnswer
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.home import AnswerTask, ApprovalTask, HomeTasks, ScoreTask
from upcourt.services.context import Context
from upcourt.services.courts.published_courts import RESULT_OF_CURRENT_PLAYERS
from upcourt.services.schedule.event_summaries import build_event_header
from upcourt.services.schedule.lineups import is_slot_on_full_court

ASSIGNMENT_LEAD_TIME = timedelta(weeks=1)
SCORE_TASK_LIFETIME = timedelta(weeks=2)

ScoredCourt = aliased(CourtAssignment)

# A row per pending result of the group.
PENDING_EVENT_IDS = (
    select(ScoredCourt.event_id)
    .join(Result)
    .where(Result.group_id == bindparam("group_id"), Result.state == ResultState.PENDING)
)
IS_RECENT = Event.starts_at > bindparam("starts_after")
IS_AWAITING_COURTS = and_(
    Event.state.in_([EventState.SCHEDULED, EventState.INVITING]),
    Event.ends_at > bindparam("current_time"),
    Event.starts_at < bindparam("starts_before"),
)
CURRENT_EVENT_IDS = select(Event.id).where(
    Event.group_id == bindparam("group_id"),
    IS_RECENT,
    or_(Event.state == EventState.ASSIGNED, IS_AWAITING_COURTS),
)
TASK_EVENT_IDS = union(CURRENT_EVENT_IDS, PENDING_EVENT_IDS).subquery()

PENDING_RESULT_COUNT = (
    PENDING_EVENT_IDS.with_only_columns(func.count(), maintain_column_froms=True)
    .where(ScoredCourt.event_id == Event.id)
    .scalar_subquery()
)
# Zero unless the event awaits its courts.
UNASSIGNED_PLAYER_COUNT = (
    select(func.count())
    .where(IS_AWAITING_COURTS, Rsvp.event_id == Event.id, Rsvp.answer == RsvpAnswer.IN)
    .scalar_subquery()
)
REJECT_REASON = (
    select(Result.reject_reason)
    .where(RESULT_OF_CURRENT_PLAYERS)
    .order_by(Result.id.desc())
    .limit(1)
    .scalar_subquery()
)
IS_AWAITING_SCORE = and_(
    Event.state == EventState.ASSIGNED,
    IS_RECENT,
    is_slot_on_full_court(),
    ~exists().where(RESULT_OF_CURRENT_PLAYERS, Result.state != ResultState.REJECTED),
)

TASK_EVENTS_QUERY = (
    select(
        Event,
        PENDING_RESULT_COUNT,
        UNASSIGNED_PLAYER_COUNT,
        case((IS_AWAITING_SCORE, CourtAssignment.id)),
        REJECT_REASON,
    )
    .join_from(TASK_EVENT_IDS, Event, Event.id == TASK_EVENT_IDS.c.id)
    .join(Event.series)
    .outerjoin(
        CourtSlot,
        and_(CourtSlot.event_id == Event.id, CourtSlot.member_id == bindparam("member_id")),
    )
    .outerjoin(CourtAssignment, CourtAssignment.id == CourtSlot.assignment_id)
    .order_by(Event.starts_at)
    .options(contains_eager(Event.series))
)


async def list_tasks(
    context: Context, member: Membership, series_to_answer: AnswerTask | None
) -> HomeTasks:
    current_time = context.get_current_time()
    rows = await context.db.execute(
        TASK_EVENTS_QUERY,
        {
            "group_id": member.group_id,
            "member_id": member.id,
            "current_time": current_time,
            "starts_after": current_time - SCORE_TASK_LIFETIME,
            "starts_before": current_time + ASSIGNMENT_LEAD_TIME,
        },
    )
    tasks = HomeTasks(
        results_to_approve=[],
        events_to_assign=[],
        scores_to_enter=[],
        series_to_answer=series_to_answer,
    )
    for event, pending_count, unassigned_count, unscored_court_id, reject_reason in rows:
        header = build_event_header(event)
        if member.is_captain and pending_count:
            tasks.results_to_approve.append(ApprovalTask(event=header, result_count=pending_count))
        if member.is_captain and unassigned_count >= _get_required_count(event, current_time):
            tasks.events_to_assign.append(header)
        if unscored_court_id and (event.starts_at <= current_time or reject_reason):
            tasks.scores_to_enter.append(
                ScoreTask(
                    event=header, assignment_id=unscored_court_id, reject_reason=reject_reason
                )
            )
    return tasks


def _get_required_count(event: Event, current_time: datetime) -> int:
    """Courts are due when the event is full, or fills a court once its reminder is due."""
    reminder_at = event.starts_at - timedelta(hours=event.series.reminder_hours_before)
    return event.capacity if current_time < reminder_at else event.series.play_type.court_size
