"""The groups of a user, with the invitations and removal notices that await them."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import aliased

from upcourt.domain.enums import EventState
from upcourt.models.events import Event
from upcourt.models.groups import Group, Membership
from upcourt.models.series import Series
from upcourt.schemas.groups import GroupList, GroupListItem, RemovalNotice
from upcourt.services.chat.unread import count_unread_by_group
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_group_response
from upcourt.services.groups.received_invitations import list_received_invitations
from upcourt.services.notifications.unread import count_unread_notifications

FellowMembership = aliased(Membership)

MEMBER_COUNT = (
    select(func.count())
    .where(FellowMembership.group_id == Group.id, FellowMembership.removed_at.is_(None))
    .scalar_subquery()
)

GROUPS_QUERY = (
    select(Group, Membership, MEMBER_COUNT)
    .join(Membership, Membership.group_id == Group.id)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Membership.id)
)

NEXT_START_TIMES_QUERY = (
    select(Event.group_id, Series.time_zone, func.min(Event.starts_at))
    .join(Event.series)
    .where(
        Event.group_id.in_(bindparam("group_ids")),
        Event.starts_at > bindparam("current_time"),
        Event.state != EventState.CANCELLED,
    )
    .group_by(Event.group_id, Series.time_zone)
    .order_by(func.min(Event.starts_at))
)


async def list_groups(context: Context, user_id: int) -> GroupList:
    result = await context.db.execute(GROUPS_QUERY, {"user_id": user_id})
    rows = result.all()
    start_times = await _load_next_start_times(context, [group.id for group, _, _ in rows])
    unread_counts = await count_unread_by_group(context, user_id)
    return GroupList(
        items=[
            GroupListItem(
                **dict(build_group_response(context, group, member)),
                member_count=count,
                unread_count=unread_counts[group.id],
                next_event_starts_at=start_times.get(group.id),
            )
            for group, member, count in rows
            if member.removed_at is None
        ],
        invitations=await list_received_invitations(context, user_id),
        removal_notices=[
            RemovalNotice(group_id=group.id, group_name=group.name)
            for group, member, _ in rows
            if member.has_removal_notice
        ],
        unread_notification_count=await count_unread_notifications(context, user_id),
    )


async def dismiss_removal_notice(context: Context, user_id: int, group_id: int) -> None:
    await context.db.execute(
        update(Membership)
        .where(Membership.group_id == group_id, Membership.user_id == user_id)
        .values(has_removal_notice=False)
    )


async def _load_next_start_times(context: Context, group_ids: list[int]) -> dict[int, datetime]:
    """Map each group that has a future event to its start, in the time zone of its series."""
    rows = await context.db.execute(
        NEXT_START_TIMES_QUERY, {"group_ids": group_ids, "current_time": context.get_current_time()}
    )
    start_times: dict[int, datetime] = {}
    for group_id, time_zone, starts_at in rows:
        start_times.setdefault(group_id, starts_at.astimezone(ZoneInfo(time_zone)))
    return start_times
