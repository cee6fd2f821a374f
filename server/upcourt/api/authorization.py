"""Authorization: each alias loads the resource in the path with the caller's membership."""

from collections.abc import Awaitable, Callable
from typing import Annotated, Any

from fastapi import Depends

from upcourt.api.dependencies import RequestContext, TokenId
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Group, Membership, Venue
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.base import RowId
from upcourt.services.access import Access, load_access, require_captain

AccessDependency = Callable[..., Awaitable[Access[Any]]]


def restrict_to_captains(dependency: AccessDependency) -> AccessDependency:
    async def authorize_captain(access: Annotated[Access[Any], Depends(dependency)]) -> Access[Any]:
        require_captain(access.member)
        return access

    return authorize_captain


async def authorize_group(
    group_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Group]:
    return await load_access(context, Group, group_id, token_id)


async def authorize_member(
    member_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Membership]:
    return await load_access(context, Membership, member_id, token_id)


async def authorize_venue(
    venue_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Venue]:
    return await load_access(context, Venue, venue_id, token_id)


async def authorize_series(
    series_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Series]:
    return await load_access(context, Series, series_id, token_id)


async def authorize_event(
    event_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Event]:
    return await load_access(context, Event, event_id, token_id)


async def authorize_assignment(
    assignment_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[CourtAssignment]:
    return await load_access(context, CourtAssignment, assignment_id, token_id)


async def authorize_result(
    result_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Result]:
    return await load_access(context, Result, result_id, token_id)


GroupForMember = Annotated[Access[Group], Depends(authorize_group)]
GroupForCaptain = Annotated[Access[Group], Depends(restrict_to_captains(authorize_group))]
MembershipForMember = Annotated[Access[Membership], Depends(authorize_member)]
MembershipForCaptain = Annotated[
    Access[Membership], Depends(restrict_to_captains(authorize_member))
]
VenueForCaptain = Annotated[Access[Venue], Depends(restrict_to_captains(authorize_venue))]
SeriesForMember = Annotated[Access[Series], Depends(authorize_series)]
SeriesForCaptain = Annotated[Access[Series], Depends(restrict_to_captains(authorize_series))]
EventForMember = Annotated[Access[Event], Depends(authorize_event)]
EventForCaptain = Annotated[Access[Event], Depends(restrict_to_captains(authorize_event))]
AssignmentForCaptain = Annotated[
    Access[CourtAssignment], Depends(restrict_to_captains(authorize_assignment))
]
ResultForCaptain = Annotated[Access[Result], Depends(restrict_to_captains(authorize_result))]
