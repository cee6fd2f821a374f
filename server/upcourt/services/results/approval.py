"""A captain's decision on a result: approval, rejection or correction."""

from collections.abc import Sequence
from operator import attrgetter

from sqlalchemy import bindparam, select

from upcourt.domain.enums import ResultState
from upcourt.errors import ConflictError, NotFoundError
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.schemas.results import ApproveResultsResponse, ResultResponse, ScoreRequest
from upcourt.services.access import LOADER_OPTIONS
from upcourt.services.context import Context
from upcourt.services.courts.assignments import update_event_state
from upcourt.services.locks import lock_and_reload, lock_event, lock_series
from upcourt.services.notifications.queue import notify_members
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.results.submission import (
    build_pending_result,
    load_court,
    load_court_results,
)
from upcourt.services.schedule.series_status import update_series_status

RESULTS_QUERY = (
    select(Result)
    .where(Result.id.in_(bindparam("result_ids")), Result.group_id == bindparam("group_id"))
    .options(*LOADER_OPTIONS[Result])
    .execution_options(populate_existing=True)
)


async def approve_result(context: Context, result: Result, captain: Membership) -> ResultResponse:
    await _lock_result(context, result)
    if result.state is not ResultState.APPROVED:
        _check_pending(result)
        await _apply_approvals(context, [result], captain)
    return ResultResponse.model_validate(result)


async def approve_results(
    context: Context, result_ids: set[int], captain: Membership
) -> ApproveResultsResponse:
    """Approve those of `result_ids` that are still pending, and skip the others."""
    results = await _lock_results(context, captain.group_id, result_ids)
    pending_results = [result for result in results if result.state is ResultState.PENDING]
    await _apply_approvals(context, pending_results, captain)
    approved_count = sum(result.state is ResultState.APPROVED for result in results)
    return ApproveResultsResponse(
        approved_count=approved_count, skipped_count=len(results) - approved_count
    )


async def reject_result(
    context: Context, result: Result, captain: Membership, reason: str
) -> ResultResponse:
    await _lock_result(context, result)
    is_repeated_request = result.reject_reason == reason
    if not is_repeated_request:
        _check_pending(result)
        result.mark_rejected(captain, reason)
        await update_series_status(context, result.assignment.event.series)
        await _notify_players(context, NotificationKind.RESULT_REJECTED, result, captain)
        context.mark_group_changed(result.group_id)
    return ResultResponse.model_validate(result)


async def correct_result(
    context: Context, result: Result, captain: Membership, request: ScoreRequest
) -> ResultResponse:
    """Replace the pending or approved `result` with an approved one that has the new score."""
    await _lock_result(context, result)
    for stored in await load_court_results(context, result.assignment_id):
        if stored.client_id == request.client_id:
            return ResultResponse.model_validate(stored)
    if result.state is ResultState.REJECTED:
        raise ConflictError("result_replaced", "This score has changed since you opened it.")

    correction = build_pending_result(context, result.assignment, captain, request)
    if correction.has_same_score(result):
        return await approve_result(context, result, captain)
    result.mark_rejected(captain, "Corrected by a captain.")
    context.db.add(correction)
    await context.db.flush()
    await _apply_approvals(context, [correction], captain, NotificationKind.RESULT_CORRECTED)
    return ResultResponse.model_validate(correction)


async def _lock_result(context: Context, result: Result) -> None:
    event = result.assignment.event
    await lock_and_reload(context, event.series, event, result)


async def _lock_results(context: Context, group_id: int, result_ids: set[int]) -> Sequence[Result]:
    """Lock the series, then the events, of `result_ids`, and read the results again."""
    parameters = {"group_id": group_id, "result_ids": list(result_ids)}
    results = (await context.db.scalars(RESULTS_QUERY, parameters)).all()
    if len(results) < len(result_ids):
        raise NotFoundError
    events = {result.assignment.event for result in results}
    for series in sorted({event.series for event in events}, key=attrgetter("id")):
        await lock_series(context, series)
    for event in sorted(events, key=attrgetter("id")):
        await lock_event(context, event)
    return (await context.db.scalars(RESULTS_QUERY, parameters)).all()


async def _apply_approvals(
    context: Context,
    results: Sequence[Result],
    captain: Membership,
    notification_kind: NotificationKind = NotificationKind.RESULT_APPROVED,
) -> None:
    """The caller holds the locks of the series and events of `results`."""
    for result in results:
        result.mark_approved(captain)
        await _notify_players(context, notification_kind, result, captain)
    events = {result.assignment.event for result in results}
    for event in events:
        await update_event_state(context, event)
    for series in {event.series for event in events}:
        await update_series_status(context, series)
        await rebuild_standings(context, series)
    context.mark_group_changed(captain.group_id)


def _check_pending(result: Result) -> None:
    if result.state is not ResultState.PENDING:
        raise ConflictError("result_decided", "This score is no longer waiting for approval.")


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
