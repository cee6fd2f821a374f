from fastapi import APIRouter

from upcourt.api.authorization import SeriesForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.standings import StandingsTable
from upcourt.services.results import standings

router = APIRouter(tags=["standings"])


@router.get("/series/{series_id}/standings")
async def get_standings(access: SeriesForMember, context: RequestContext) -> StandingsTable:
    return await standings.get_standings(context, access.resource)
