"""Checks a token, and loads a resource with the caller's active membership, in one query."""

from dataclasses import dataclass
from functools import cache, partial
from typing import Generic, TypeVar

from sqlalchemy import Executable, and_, bindparam
from sqlalchemy.orm import aliased, joinedload
from sqlalchemy.orm.interfaces import ORMOption

from upcourt.errors import ForbiddenError, InvalidTokenError, MembershipRemovedError, NotFoundError
from upcourt.models.accounts import User
from upcourt.models.base import Entity
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Group, GroupEntity, Membership
from upcourt.models.results import Result
from upcourt.services.accounts.tokens import CALLER_QUERY, accept_token, require_confirmed_email
from upcourt.services.context import Context

ResourceT = TypeVar("ResourceT")
EntityT = TypeVar("EntityT", bound=Entity)

# An alias, because the resource can be a membership too.
CallerMembership = aliased(Membership)


@dataclass(frozen=True)
class Access(Generic[ResourceT]):
    resource: ResourceT
    # The caller's own membership.
    member: Membership


# The relationships that are loaded with a resource. The resource itself is outer-joined.
outerjoin_load = partial(joinedload, innerjoin=False)
EVENT_WITH_SERIES = outerjoin_load(CourtAssignment.event).options(outerjoin_load(Event.series))
LOADER_OPTIONS: dict[type[Entity], list[ORMOption]] = {
    Event: [outerjoin_load(Event.series), outerjoin_load(Event.venue)],
    CourtAssignment: [EVENT_WITH_SERIES],
    Result: [
        outerjoin_load(Result.assignment).options(EVENT_WITH_SERIES),
        outerjoin_load(Result.submitted_by),
    ],
}


async def load_access(
    context: Context, model: type[EntityT], resource_id: int, token_id: str
) -> Access[EntityT]:
    """`model` is Group or a GroupEntity."""
    rows = await context.db.execute(
        _build_access_query(model), {"resource_id": resource_id, "token_id": token_id}
    )
    row = rows.first()
    if row is None:
        raise InvalidTokenError
    *caller_values, resource, member = row
    require_confirmed_email(await accept_token(context, token_id, *caller_values))
    # A caller outside the group gets the same reply as for an id that does not exist.
    if member is None:
        raise NotFoundError
    if member.removed_at is not None:
        raise MembershipRemovedError
    return Access(resource, member)


def require_captain(member: Membership) -> None:
    if not member.is_captain:
        raise ForbiddenError("captain_required", "Only a captain can do that.")


@cache
def _build_access_query(model: type[Entity]) -> Executable:
    group_id = model.group_id if issubclass(model, GroupEntity) else Group.id
    return (
        CALLER_QUERY.add_columns(model, CallerMembership)
        .outerjoin(model, model.id == bindparam("resource_id"))
        .outerjoin(
            CallerMembership,
            and_(CallerMembership.group_id == group_id, CallerMembership.user_id == User.id),
        )
        .options(*LOADER_OPTIONS.get(model, []))
    )
