from fastapi import APIRouter

from upcourt.api.authorization import EventForMember, GroupForMember, SeriesForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.base import RowId
from upcourt.schemas.events import EventDetail, EventList, EventPage, EventPeriod
from upcourt.services.schedule import event_detail, event_summaries

router = APIRouter(tags=["events"])


@router.get("/groups/{group_id}/events")
async def list_group_events(
    access: GroupForMember,
    context: RequestContext,
    period: EventPeriod = EventPeriod.UPCOMING,
    cursor: RowId | None = None,
) -> EventPage:
    return await event_summaries.list_group_events(context, access.member, period, cursor)


@router.get("/series/{series_id}/events")
async def list_series_events(access: SeriesForMember, context: RequestContext) -> EventList:
    return await event_summaries.list_series_events(context, access.resource.id, access.member)


@router.get("/events/{event_id}")
async def get_event(access: EventForMember, context: RequestContext) -> EventDetail:
    return await event_detail.get_event_detail(context, access.resource, access.member)
