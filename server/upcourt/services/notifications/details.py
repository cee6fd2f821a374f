"""Loads what the ids of notifications and deliveries refer to, with at most two queries."""

from dataclasses import dataclass
from functools import cache
from typing import TypeVar

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.orm import aliased, joinedload

from upcourt.models.events import Event
from upcourt.models.groups import Group, Membership
from upcourt.models.notifications import (
    Delivery,
    Notification,
    NotificationCategory,
    NotificationKind,
)
from upcourt.models.results import Result
from upcourt.schemas.notifications import NotificationTarget
from upcourt.services.context import Context
from upcourt.services.notifications.kinds import CATEGORY_BY_KIND
from upcourt.services.notifications.matchups import Matchup, load_matchups

RowT = TypeVar("RowT", Notification, Delivery)

SubjectMembership = aliased(Membership)

CATEGORIES_WITH_MATCHUP = (NotificationCategory.COURTS, NotificationCategory.RESULTS)


@dataclass(frozen=True)
class NotificationDetails:
    kind: NotificationKind
    member_id: int
    group: Group
    event: Event | None
    result: Result | None
    subject_name: str | None
    matchup: Matchup | None

    def build_target(self) -> NotificationTarget:
        event_id = self.event.id if self.event else None
        return NotificationTarget(kind=self.kind, group_id=self.group.id, event_id=event_id)


async def load_details(
    context: Context, model: type[RowT], row_ids: list[int]
) -> dict[RowT, NotificationDetails]:
    """Map the `model` rows with `row_ids` to their details, newest first."""
    result_set = await context.db.execute(_build_details_query(model), {"row_ids": row_ids})
    rows = result_set.all()
    slot_keys = {
        (row.event_id, row.member_id)
        for row, *_ in rows
        if CATEGORY_BY_KIND[row.kind] in CATEGORIES_WITH_MATCHUP
    }
    matchups = await load_matchups(context, slot_keys)
    return {
        row: NotificationDetails(
            kind=row.kind,
            member_id=member_id,
            group=group,
            event=event,
            result=result,
            subject_name=subject_name,
            matchup=matchups.get((row.event_id, member_id)),
        )
        for row, member_id, group, event, result, subject_name in rows
    }


@cache
def _build_details_query(model: type[Notification | Delivery]) -> Executable:
    return (
        select(model, Membership.id, Group, Event, Result, SubjectMembership.display_name)
        .join_from(model, Membership, Membership.id == model.member_id)
        .join(Group, Group.id == Membership.group_id)
        .outerjoin(Event, Event.id == model.event_id)
        .outerjoin(Result, Result.id == model.result_id)
        .outerjoin(SubjectMembership, SubjectMembership.id == model.subject_member_id)
        .options(
            joinedload(Event.series, innerjoin=False),
            joinedload(Event.venue, innerjoin=False),
            joinedload(Result.submitted_by),
        )
        .where(model.id.in_(bindparam("row_ids")))
        .order_by(model.created_at.desc(), model.id.desc())
    )
