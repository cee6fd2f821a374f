"""Row locks. To avoid deadlocks, acquire them in this order: series, group, events by id."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import Executable, FromClause, bindparam, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from upcourt.errors import NotFoundError
from upcourt.models.base import Entity
from upcourt.models.events import Event
from upcourt.models.groups import Group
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
    await lock_series(context, event.series)
    await lock_event(context, event)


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


async def lock_and_reload(context: Context, entity: Entity) -> None:
    """Lock the row of `entity` and reload its columns. Its loaded relationships are kept."""
    await context.db.flush()
    rows = await context.db.execute(_build_lock_query(entity.__table__), {"id": entity.id})
    column_values = rows.mappings().first()
    if column_values is None:
        raise NotFoundError
    for column_name, value in column_values.items():
        set_committed_value(entity, column_name, value)


@cache
def _build_lock_query(table: FromClause) -> Executable:
    return select(table).where(table.c.id == bindparam("id")).with_for_update()
