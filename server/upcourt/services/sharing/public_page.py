"""The content of a series' public page. No full member name reaches the template."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from upcourt.domain.enums import EventState, SeriesStatus
from upcourt.models.events import Event
from upcourt.models.groups import Group
from upcourt.models.series import Series
from upcourt.models.sharing import PublicLink
from upcourt.schemas.events import PublishedCourt
from upcourt.schemas.standings import StandingResponse
from upcourt.services.context import Context
from upcourt.services.courts.published_courts import list_published_courts
from upcourt.services.notifications.event_labels import format_event_start
from upcourt.services.results.standings import get_standings
from upcourt.services.sharing.public_names import abbreviate_name

# Matches can overrun, so the courts stay on the page after the scheduled end.
EVENT_GRACE_PERIOD = timedelta(hours=3)


@dataclass(frozen=True)
class PublicCourt:
    number: int
    # The names of side A and of side B. None is an open slot.
    sides: list[list[str | None]]


@dataclass(frozen=True)
class PublicEvent:
    week_number: int
    start_label: str
    venue_name: str
    is_cancelled: bool
    courts: list[PublicCourt]


@dataclass(frozen=True)
class PublicPage:
    group_name: str
    sport: str
    series_name: str
    is_finished: bool
    event: PublicEvent | None
    standings: list[StandingResponse]


async def load_public_page(context: Context, token: str) -> PublicPage | None:
    """Return None if `token` is unknown or revoked."""
    rows = await context.db.execute(
        select(Series, Group)
        .join(Group, Group.id == Series.group_id)
        .join(PublicLink, PublicLink.series_id == Series.id)
        .where(PublicLink.token == token)
    )
    row = rows.first()
    if row is None:
        return None
    series, group = row
    is_finished = series.status is SeriesStatus.FINISHED
    table = await get_standings(context, series.id)
    return PublicPage(
        group_name=group.name,
        sport=group.sport,
        series_name=series.name,
        is_finished=is_finished,
        event=None if is_finished else await _load_current_event(context, series.id),
        standings=[
            standing.model_copy(update={"display_name": abbreviate_name(standing.display_name)})
            for standing in table.items
        ],
    )


async def _load_current_event(context: Context, series_id: int) -> PublicEvent | None:
    event = await context.db.scalar(
        select(Event)
        .where(
            Event.series_id == series_id,
            Event.state != EventState.PLAYED,
            Event.ends_at > context.get_current_time() - EVENT_GRACE_PERIOD,
        )
        .order_by(Event.starts_at)
        .limit(1)
        .options(joinedload(Event.series), joinedload(Event.venue))
    )
    if event is None:
        return None
    courts = await list_published_courts(context, event)
    return PublicEvent(
        week_number=event.week_number,
        start_label=format_event_start(event),
        venue_name=event.venue.name,
        is_cancelled=event.state is EventState.CANCELLED,
        courts=[_build_court(court, event.series.play_type.side_size) for court in courts],
    )


def _build_court(court: PublishedCourt, side_size: int) -> PublicCourt:
    names = {player.id: abbreviate_name(player.display_name) for player in court.players}
    return PublicCourt(
        number=court.court_number,
        sides=[
            [names[side[index]] if index < len(side) else None for index in range(side_size)]
            for side in (court.side_a, court.side_b)
        ],
    )
