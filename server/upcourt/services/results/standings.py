from sqlalchemy import select
from sqlalchemy.orm import joinedload

from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.schemas.series import SeriesSummary
from upcourt.schemas.standings import StandingResponse, StandingsTable
from upcourt.services.context import Context


async def get_standings(context: Context, series: Series) -> StandingsTable:
    standings = await context.db.scalars(
        select(Standing)
        .where(Standing.series_id == series.id)
        .order_by(Standing.rank)
        .options(joinedload(Standing.member).load_only(Membership.display_name))
    )
    return StandingsTable(
        series=SeriesSummary.model_validate(series),
        items=[StandingResponse.model_validate(standing) for standing in standings],
    )
