from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import GroupForCaptain, GroupForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.series import CreateSeriesRequest, SeriesList, SeriesResponse
from upcourt.services.schedule import series

router = APIRouter(tags=["series"])


@router.get("/groups/{group_id}/series")
async def list_series(access: GroupForMember, context: RequestContext) -> SeriesList:
    return await series.list_series(context, access.resource.id)


@router.post("/groups/{group_id}/series", status_code=HTTPStatus.CREATED)
async def create_series(
    body: CreateSeriesRequest, access: GroupForCaptain, context: RequestContext
) -> SeriesResponse:
    return await series.create_series(context, access.resource.id, body)
