"""The venues of a group. A venue's lock is acquired after all those of `services.locks`."""

from sqlalchemy import exists, func, or_, select

from upcourt.errors import ConflictError, InvalidFieldError, NotFoundError
from upcourt.models.events import Event
from upcourt.models.groups import Venue
from upcourt.models.series import Series
from upcourt.schemas.venues import VenueList, VenueRequest, VenueResponse
from upcourt.services.context import Context
from upcourt.services.schedule.series_status import is_upcoming_event


async def create_venue(context: Context, group_id: int, request: VenueRequest) -> VenueResponse:
    venue = Venue(group_id=group_id, **dict(request))
    context.db.add(venue)
    await context.db.flush()
    context.mark_group_changed(group_id)
    return VenueResponse.model_validate(venue)


async def list_venues(context: Context, group_id: int) -> VenueList:
    venues = await context.db.scalars(
        select(Venue).where(Venue.group_id == group_id).order_by(Venue.id)
    )
    return VenueList(items=[VenueResponse.model_validate(venue) for venue in venues])


async def update_venue(context: Context, venue_id: int, request: VenueRequest) -> VenueResponse:
    venue = await _lock_venue(context, venue_id)
    used_court_count = await context.db.scalar(
        select(func.max(Event.court_count)).where(
            Event.venue_id == venue.id, is_upcoming_event(context.get_current_time())
        )
    )
    if used_court_count and request.court_count < used_court_count:
        message = f"Upcoming events here use {used_court_count} courts. Change those first."
        raise InvalidFieldError("courtCount", message)
    for field_name, value in request:
        setattr(venue, field_name, value)
    context.mark_group_changed(venue.group_id)
    return VenueResponse.model_validate(venue)


async def delete_venue(context: Context, venue_id: int) -> None:
    venue = await _lock_venue(context, venue_id)
    is_in_use = or_(
        exists().where(Series.venue_id == venue.id), exists().where(Event.venue_id == venue.id)
    )
    if await context.db.scalar(select(is_in_use)):
        message = f"{venue.name} is used by a series or an event, so it can’t be deleted."
        raise ConflictError("venue_in_use", message)
    await context.db.delete(venue)
    context.mark_group_changed(venue.group_id)


async def check_venue_has_courts(
    context: Context, group_id: int, venue_id: int, court_count: int, court_count_field: str
) -> None:
    """Check that `venue_id` is a venue of `group_id` with at least `court_count` courts."""
    # The shared lock keeps the check valid until the caller's transaction commits.
    venue = await context.db.get(
        Venue, venue_id, with_for_update={"read": True}, populate_existing=True
    )
    if venue is None or venue.group_id != group_id:
        raise InvalidFieldError("venueId", "Choose one of this group’s venues.")
    if court_count > venue.court_count:
        noun = "court" if venue.court_count == 1 else "courts"
        message = f"{venue.name} has only {venue.court_count} {noun}."
        raise InvalidFieldError(court_count_field, message)


async def _lock_venue(context: Context, venue_id: int) -> Venue:
    venue = await context.db.get(Venue, venue_id, with_for_update=True, populate_existing=True)
    if venue is None:
        raise NotFoundError
    return venue
