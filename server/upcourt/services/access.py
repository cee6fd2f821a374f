"""Loads a resource together with the caller's active membership of its group."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlalchemy.orm.interfaces import ORMOption

from upcourt.errors import ForbiddenError, MembershipRemovedError, NotFoundError
from upcourt.models.groups import Group, GroupEntity, Membership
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


async def load_group_access(context: Context, group_id: int, user_id: int) -> Access[Group]:
    rows = await context.db.execute(
        select(Group, Membership)
        .join(Membership, Membership.group_id == Group.id)
        .where(Group.id == group_id, Membership.user_id == user_id)
    )
    return _grant_access(rows.first())


async def load_access(
    context: Context, model: type[GroupEntityT], resource_id: int, user_id: int, *options: ORMOption
) -> Access[GroupEntityT]:
    rows = await context.db.execute(
        select(model, CallerMembership)
        .join(CallerMembership, CallerMembership.group_id == model.group_id)
        .where(model.id == resource_id, CallerMembership.user_id == user_id)
        .options(*options)
    )
    return _grant_access(rows.first())


def require_captain(member: Membership) -> None:
    if not member.is_captain:
        raise ForbiddenError("captain_required", "Only a captain can do that.")


def _grant_access(row: tuple[ResourceT, Membership] | None) -> Access[ResourceT]:
    # A caller outside the group gets the same reply as for an id that does not exist.
    if row is None:
        raise NotFoundError
    resource, member = row
    if member.removed_at is not None:
        raise MembershipRemovedError
    return Access(resource, member)
