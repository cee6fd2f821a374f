from typing import Annotated

from fastapi import APIRouter, Query

from upcourt.api.authorization import GroupForMember, SeriesForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.base import RowId
from upcourt.schemas.standings import GroupStandings, StandingsTable
from upcourt.services.results import standings

router = APIRouter(tags=["standings"])


@router.get("/series/{series_id}/standings")
async def get_standings(access: SeriesForMember, context: RequestContext) -> StandingsTable:
    return await standings.get_standings(context, access.resource.id)


@router.get("/groups/{group_id}/standings")
async def get_group_standings(
    access: GroupForMember,
    context: RequestContext,
    series_id: Annotated[RowId | None, Query(alias="seriesId")] = None,
) -> GroupStandings:
    return await standings.get_group_standings(context, access.resource.id, series_id)
