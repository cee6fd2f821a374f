"""A captain's decision on a pending result."""

from upcourt.domain.enums import ResultState
from upcourt.errors import ConflictError
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.schemas.results import ResultResponse
from upcourt.services.context import Context
from upcourt.services.courts.assignments import update_event_state
from upcourt.services.locks import lock_series_and_event
from upcourt.services.notifications.queue import notify_members
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.results.submission import load_court
from upcourt.services.schedule.series_status import update_series_status


async def approve_result(context: Context, result: Result, captain: Membership) -> ResultResponse:
    if await _record_decision(context, result, captain, ResultState.APPROVED):
        event = result.assignment.event
        await update_event_state(context, event)
        await rebuild_standings(context, event.series)
        await _notify_players(context, NotificationKind.RESULT_APPROVED, result, captain)
    return ResultResponse.model_validate(result)


async def reject_result(
    context: Context, result: Result, captain: Membership, reason: str
) -> ResultResponse:
    if await _record_decision(context, result, captain, ResultState.REJECTED):
        result.reject_reason = reason
        await _notify_players(context, NotificationKind.RESULT_REJECTED, result, captain)
    return ResultResponse.model_validate(result)


async def _record_decision(
    context: Context, result: Result, captain: Membership, state: ResultState
) -> bool:
    """Move `result` from pending to `state`. Return False if it is in `state` already."""
    event = result.assignment.event
    await lock_series_and_event(context, event)
    await context.db.refresh(result, ["state", "reject_reason"])
    if result.state is state:
        return False
    if result.state is not ResultState.PENDING:
        raise ConflictError("result_decided", "This score is no longer waiting for approval.")
    result.state = state
    result.decided_by_id = captain.id
    result.decided_at = context.get_current_time()
    await update_series_status(context, event.series)
    context.mark_group_changed(event.group_id)
    return True


async def _notify_players(
    context: Context, kind: NotificationKind, result: Result, captain: Membership
) -> None:
    court = await load_court(context, result.assignment_id)
    await notify_members(
        context,
        kind,
        {*court.member_ids, result.submitted_by_id} - {captain.id},
        event_id=result.assignment.event_id,
        result_id=result.id,
    )
