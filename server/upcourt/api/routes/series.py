from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import (
    GroupForCaptain,
    GroupForMember,
    SeriesForCaptain,
    SeriesForMember,
)
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.series import (
    CreateSeriesRequest,
    NewSeriesEditor,
    SeriesDetail,
    SeriesEditor,
    SeriesList,
    SeriesRequest,
    SeriesResponse,
    SeriesUpdateResponse,
)
from upcourt.services.schedule import series, series_editing

router = APIRouter(tags=["series"])


@router.get("/groups/{group_id}/series")
async def list_series(access: GroupForMember, context: RequestContext) -> SeriesList:
    return await series.list_series(context, access.resource.id)


@router.get("/groups/{group_id}/series-editor")
async def get_new_series_editor(
    access: GroupForCaptain, context: RequestContext
) -> NewSeriesEditor:
    return await series.get_new_series_editor(context, access.resource.id)


@router.post("/groups/{group_id}/series", status_code=HTTPStatus.CREATED)
async def create_series(
    body: CreateSeriesRequest, access: GroupForCaptain, context: RequestContext
) -> SeriesResponse:
    return await series.create_series(context, access.resource.id, body)


@router.get("/series/{series_id}")
async def get_series(access: SeriesForMember, context: RequestContext) -> SeriesDetail:
    return await series.get_series_detail(context, access.resource)


@router.get("/series/{series_id}/editor")
async def get_series_editor(access: SeriesForCaptain, context: RequestContext) -> SeriesEditor:
    return await series.get_series_editor(context, access.resource)


@router.put("/series/{series_id}")
async def update_series(
    body: SeriesRequest, access: SeriesForCaptain, context: RequestContext
) -> SeriesUpdateResponse:
    return await series_editing.update_series(context, access.resource, body)


@router.post("/series/{series_id}/finish")
async def finish_series(access: SeriesForCaptain, context: RequestContext) -> SeriesResponse:
    return await series_editing.finish_series(context, access.resource)
