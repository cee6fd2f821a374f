"""Loads a resource together with the caller's active membership of its group."""

from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import aliased, joinedload
from sqlalchemy.orm.interfaces import ORMOption

from upcourt.errors import ForbiddenError, MembershipRemovedError, NotFoundError
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Group, GroupEntity, Membership
from upcourt.models.results import Result
from upcourt.services.context import Context

ResourceT = TypeVar("ResourceT")
GroupEntityT = TypeVar("GroupEntityT", bound=GroupEntity)

# An alias, because the resource can be a membership too.
CallerMembership = aliased(Membership)


@dataclass(frozen=True)
class Access(Generic[ResourceT]):
    resource: ResourceT
    # The caller's own membership.
    member: Membership


GROUP_ACCESS_QUERY = (
    select(Group, Membership)
    .join(Membership, Membership.group_id == Group.id)
    .where(Group.id == bindparam("group_id"), Membership.user_id == bindparam("user_id"))
)

# The relationships that are loaded with a resource.
LOADER_OPTIONS: dict[type[GroupEntity], list[ORMOption]] = {
    Event: [joinedload(Event.series), joinedload(Event.venue)],
    CourtAssignment: [joinedload(CourtAssignment.event).joinedload(Event.series)],
    Result: [
        joinedload(Result.assignment).joinedload(CourtAssignment.event).joinedload(Event.series),
        joinedload(Result.submitted_by),
    ],
}


async def load_group_access(context: Context, group_id: int, user_id: int) -> Access[Group]:
    rows = await context.db.execute(GROUP_ACCESS_QUERY, {"group_id": group_id, "user_id": user_id})
    return _grant_access(rows.first())


async def load_access(
    context: Context, model: type[GroupEntityT], resource_id: int, user_id: int
) -> Access[GroupEntityT]:
    rows = await context.db.execute(
        _build_access_query(model), {"resource_id": resource_id, "user_id": user_id}
    )
    return _grant_access(rows.first())


def require_captain(member: Membership) -> None:
    if not member.is_captain:
        raise ForbiddenError("captain_required", "Only a captain can do that.")


@cache
def _build_access_query(model: type[GroupEntity]) -> Select[Any, Membership]:
    return (
        select(model, CallerMembership)
        .join(CallerMembership, CallerMembership.group_id == model.group_id)
        .where(
            model.id == bindparam("resource_id"), CallerMembership.user_id == bindparam("user_id")
        )
        .options(*LOADER_OPTIONS.get(model, []))
    )


def _grant_access(row: tuple[ResourceT, Membership] | None) -> Access[ResourceT]:
    # A caller outside the group gets the same reply as for an id that does not exist.
    if row is None:
        raise NotFoundError
    resource, member = row
    if member.removed_at is not None:
        raise MembershipRemovedError
    return Access(resource, member)
