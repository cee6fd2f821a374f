"""Creating, editing and listing groups."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from upcourt.domain.enums import EventState, Role
from upcourt.domain.invite_codes import generate_invite_code
from upcourt.models.accounts import User
from upcourt.models.events import Event
from upcourt.models.groups import Group, Membership
from upcourt.models.series import Series
from upcourt.schemas.groups import GroupList, GroupListItem, GroupRequest, GroupResponse
from upcourt.services.context import Context

FellowMembership = aliased(Membership)


async def create_group(context: Context, user_id: int, request: GroupRequest) -> GroupResponse:
    user = await context.db.get_one(User, user_id)
    group = Group(
        name=request.name,
        sport=request.sport,
        description=request.description,
        invite_code=await generate_unused_invite_code(context),
        created_by_id=user.id,
        created_at=context.get_current_time(),
    )
    context.db.add(group)
    await context.db.flush()
    captain = Membership(
        group_id=group.id,
        user_id=user.id,
        display_name=user.display_name,
        role=Role.CAPTAIN,
        joined_at=group.created_at,
    )
    context.db.add(captain)
    await context.db.flush()
    context.mark_access_changed(user.id)
    return build_group_response(group, captain)


def update_group(
    context: Context, group: Group, member: Membership, request: GroupRequest
) -> GroupResponse:
    group.name = request.name
    group.sport = request.sport
    group.description = request.description
    context.mark_group_changed(group.id)
    return build_group_response(group, member)


async def list_groups(context: Context, user_id: int) -> GroupList:
    member_count = (
        select(func.count())
        .where(FellowMembership.group_id == Group.id, FellowMembership.removed_at.is_(None))
        .scalar_subquery()
    )
    result = await context.db.execute(
        select(Group, Membership, member_count)
        .join(Membership, Membership.group_id == Group.id)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None))
        .order_by(Membership.id)
    )
    rows = result.all()
    start_times = await _load_next_start_times(context, [group.id for group, _, _ in rows])
    return GroupList(
        items=[
            GroupListItem(
                **dict(build_group_response(group, member)),
                member_count=count,
                next_event_starts_at=start_times.get(group.id),
            )
            for group, member, count in rows
        ]
    )


async def generate_unused_invite_code(context: Context) -> str:
    while True:
        invite_code = generate_invite_code()
        if not await context.db.scalar(select(exists().where(Group.invite_code == invite_code))):
            return invite_code


def build_group_response(group: Group, member: Membership) -> GroupResponse:
    return GroupResponse(
        id=group.id,
        name=group.name,
        sport=group.sport,
        description=group.description,
        invite_code=group.invite_code,
        my_member_id=member.id,
        my_role=member.role,
    )


async def _load_next_start_times(context: Context, group_ids: list[int]) -> dict[int, datetime]:
    """Map each group that has a future event to its start, in the time zone of its series."""
    next_start = func.min(Event.starts_at)
    rows = await context.db.execute(
        select(Event.group_id, Series.time_zone, next_start)
        .join(Event.series)
        .where(
            Event.group_id.in_(group_ids),
            Event.starts_at > context.get_current_time(),
            Event.state != EventState.CANCELLED,
        )
        .group_by(Event.group_id, Series.time_zone)
        .order_by(next_start)
    )
    start_times: dict[int, datetime] = {}
    for group_id, time_zone, starts_at in rows:
        start_times.setdefault(group_id, starts_at.astimezone(ZoneInfo(time_zone)))
    return start_times
