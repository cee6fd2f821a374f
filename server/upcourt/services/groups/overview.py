"""The counts and venue names of the Manage group screen."""

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from upcourt.domain.enums import ResultState, SeriesStatus
from upcourt.models.groups import Membership, Venue
from upcourt.models.invitations import Invitation
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.groups import GroupOverview
from upcourt.services.chat.reports import count_open_reports
from upcourt.services.context import Context
from upcourt.services.groups.members import is_active_member_of


async def get_group_overview(context: Context, group_id: int) -> GroupOverview:
    is_pending_result = (Result.group_id == group_id) & (Result.state == ResultState.PENDING)
    is_group_series = Series.group_id == group_id
    is_active_series = Series.status == SeriesStatus.ACTIVE
    counts = await context.db.execute(
        select(
            _count_rows(is_pending_result).label("pending_result_count"),
            _count_rows(is_group_series & is_active_series).label("active_series_count"),
            _count_rows(is_group_series & ~is_active_series).label("finished_series_count"),
            _count_rows(is_active_member_of(group_id) & ~Membership.is_sub).label("regular_count"),
            _count_rows(is_active_member_of(group_id) & Membership.is_sub).label("sub_count"),
            _count_rows(Invitation.group_id == group_id).label("invitation_count"),
        )
    )
    venue_names = await context.db.scalars(
        select(Venue.name).where(Venue.group_id == group_id).order_by(Venue.id)
    )
    return GroupOverview(
        **counts.mappings().one(),
        open_report_count=await count_open_reports(context, group_id),
        venue_names=list(venue_names),
    )


def _count_rows(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()
