"""Row locks. To avoid deadlocks, acquire them in this order: series, group, events by id."""

from collections.abc import Sequence
from functools import cache
from itertools import pairwise

from sqlalchemy import Executable, FromClause, bindparam, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from upcourt.errors import NotFoundError
from upcourt.models.events import Event
from upcourt.models.groups import Group, GroupEntity
from upcourt.models.series import Series
from upcourt.services.context import Context


async def lock_group(context: Context, group_id: int) -> Group:
    """Serialize changes to the roster of `group_id`, which every series' standings depend on.

    The series come first, because inserting a row takes a shared lock on the group it references.
    """
    await context.db.execute(
        select(Series.name).where(Series.group_id == group_id).order_by(Series.id).with_for_update()
    )
    group = await context.db.get(Group, group_id, with_for_update=True)
    if group is None:
        raise NotFoundError
    return group


async def lock_series(context: Context, series: Series) -> None:
    """Serialize changes to the settings and the standings of `series`."""
    await lock_and_reload(context, series)


async def lock_event(context: Context, event: Event) -> None:
    """Serialize changes to the RSVPs, courts and results of `event`."""
    await lock_and_reload(context, event)


async def lock_series_and_event(context: Context, event: Event) -> None:
    await lock_and_reload(context, event.series, event)


async def lock_future_events(context: Context, group_id: int) -> Sequence[Event]:
    """Lock and return the events of `group_id` that have not started. Lock the group first."""
    events = await context.db.scalars(
        select(Event)
        .where(Event.group_id == group_id, Event.starts_at > context.get_current_time())
        .order_by(Event.id)
        .options(joinedload(Event.series))
        .with_for_update()
    )
    return events.all()


async def lock_and_reload(context: Context, *entities: GroupEntity) -> None:
    """Lock the rows of `entities` in order and reload their columns. Relationships are kept.

    The entities must be from one group and from different tables.
    """
    await context.db.flush()
    query = _build_lock_query(*(entity.__table__ for entity in entities))
    ids = {f"row_id_{index}": entity.id for index, entity in enumerate(entities)}
    row = (await context.db.execute(query, ids)).mappings().first()
    if row is None:
        raise NotFoundError
    for entity in entities:
        for column in entity.__table__.columns:
            set_committed_value(entity, column.key, row[column])


@cache
def _build_lock_query(*tables: FromClause) -> Executable:
    # STRAIGHT_JOIN makes MySQL read, and so lock, the tables in the listed order.
    return (
        select(*tables)
        .prefix_with("STRAIGHT_JOIN")
        .where(*(table.c.id == bindparam(f"row_id_{index}") for index, table in enumerate(tables)))
        .where(*(left.c.group_id == right.c.group_id for left, right in pairwise(tables)))
        .with_for_update()
    )
