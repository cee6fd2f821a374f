"""Submitting the score of a court."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from upcourt.domain.courts import Court
from upcourt.domain.enums import CourtSide, ResultState, SeriesStatus
from upcourt.domain.score import ScoreError, format_score, validate_score
from upcourt.errors import ConflictError, ForbiddenError, InvalidFieldError
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.schemas.results import ResultResponse, ScoreRequest, SubmitResultRequest
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court
from upcourt.services.groups.members import load_captain_ids
from upcourt.services.locks import lock_series_and_event
from upcourt.services.notifications.queue import notify_members
from upcourt.services.schedule.event_checks import check_not_cancelled
from upcourt.services.schedule.series_status import update_series_status

COURT_SLOTS_QUERY = select(CourtSlot.side, CourtSlot.member_id).where(
    CourtSlot.assignment_id == bindparam("assignment_id")
)

COURT_RESULTS_QUERY = (
    select(Result)
    .where(Result.assignment_id == bindparam("assignment_id"))
    .options(joinedload(Result.submitted_by))
)


async def submit_result(
    context: Context, assignment: CourtAssignment, member: Membership, request: SubmitResultRequest
) -> ResultResponse:
    event = assignment.event
    await lock_series_and_event(context, event)

    stored_results = await load_court_results(context, assignment.id)
    for stored in stored_results:
        if stored.client_id == request.client_id:
            return ResultResponse.model_validate(stored)

    check_not_cancelled(event)
    court = await load_court(context, assignment.id)
    _check_court(court, event, member, request)
    result = build_pending_result(context, assignment, member, request)
    for stored in stored_results:
        if stored.state is ResultState.REJECTED:
            continue
        if stored.has_same_score(result):
            return ResultResponse.model_validate(stored)
        _replace_result(stored, member, court)

    context.db.add(result)
    await context.db.flush()
    # A pending result can reopen a series, but not finish it.
    if event.series.status is SeriesStatus.FINISHED:
        await update_series_status(context, event.series)
    await notify_members(
        context,
        NotificationKind.RESULT_SUBMITTED,
        await load_captain_ids(context, event.group_id) - {member.id},
        event_id=event.id,
        result_id=result.id,
    )
    context.mark_group_changed(event.group_id)
    return ResultResponse.model_validate(result)


def build_pending_result(
    context: Context, assignment: CourtAssignment, member: Membership, request: ScoreRequest
) -> Result:
    result = Result(
        group_id=assignment.group_id,
        assignment=assignment,
        sets=[games.model_dump() for games in request.sets],
        tiebreak=request.tiebreak.model_dump() if request.tiebreak else None,
        outcome=request.outcome,
        state=ResultState.PENDING,
        client_id=request.client_id,
        submitted_by=member,
        submitted_at=context.get_current_time(),
    )
    try:
        validate_score(result.set_scores, result.tiebreak_points)
    except ScoreError as error:
        raise InvalidFieldError("sets", str(error)) from error
    return result


async def load_court(context: Context, assignment_id: int) -> Court:
    slots = (await context.db.execute(COURT_SLOTS_QUERY, {"assignment_id": assignment_id})).all()
    return build_court(slots)


async def load_court_results(context: Context, assignment_id: int) -> list[Result]:
    return list(await context.db.scalars(COURT_RESULTS_QUERY, {"assignment_id": assignment_id}))


def _check_court(
    court: Court, event: Event, member: Membership, request: SubmitResultRequest
) -> None:
    if set(court.side_a) != set(request.side_a) or set(court.side_b) != set(request.side_b):
        raise ConflictError("court_changed", "The players on this court have changed.")
    if not member.is_captain and member.id not in court.member_ids:
        raise ForbiddenError(
            "not_on_court", "Only this court’s players or a captain can enter its score."
        )
    if not court.is_full(event.series.play_type):
        raise ConflictError(
            "court_incomplete", "This court is short of players, so it has no score."
        )


def _replace_result(stored: Result, member: Membership, court: Court) -> None:
    """Reject `stored` in favor of a new score, which only its submitter may do while pending."""
    own_side = CourtSide.B if member.id in court.side_b else CourtSide.A
    score = format_score(stored.set_scores, stored.tiebreak_points, own_side)
    if stored.state is ResultState.APPROVED:
        message = f"{score} is already approved for this court. A captain can correct it."
        raise ConflictError("result_exists", message)
    if stored.submitted_by_id != member.id:
        message = f"{stored.submitted_by.display_name} already entered {score} for this court."
        raise ConflictError("result_exists", message)
    stored.mark_rejected(member, "Replaced with a new score.")
