from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import GroupForCaptain, GroupForMember, VenueForCaptain
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.venues import VenueList, VenueRequest, VenueResponse
from upcourt.services.groups import venues

router = APIRouter(tags=["venues"])


@router.get("/groups/{group_id}/venues")
async def list_venues(access: GroupForMember, context: RequestContext) -> VenueList:
    return await venues.list_venues(context, access.resource.id)


@router.post("/groups/{group_id}/venues", status_code=HTTPStatus.CREATED)
async def create_venue(
    body: VenueRequest, access: GroupForCaptain, context: RequestContext
) -> VenueResponse:
    return await venues.create_venue(context, access.resource.id, body)


@router.put("/venues/{venue_id}")
async def update_venue(
    body: VenueRequest, access: VenueForCaptain, context: RequestContext
) -> VenueResponse:
    return await venues.update_venue(context, access.resource.id, body)


@router.delete("/venues/{venue_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_venue(access: VenueForCaptain, context: RequestContext) -> None:
    await venues.delete_venue(context, access.resource.id)
