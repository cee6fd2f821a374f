from sqlalchemy import select

from upcourt.errors import InvalidFieldError
from upcourt.models.groups import Venue
from upcourt.schemas.venues import VenueList, VenueRequest, VenueResponse
from upcourt.services.context import Context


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


async def load_venue_with_courts(
    context: Context, group_id: int, venue_id: int, court_count: int, court_count_field: str
) -> Venue:
    """Load a venue that a request names, and check that it has `court_count` courts."""
    venue = await context.db.get(Venue, venue_id)
    if venue is None or venue.group_id != group_id:
        raise InvalidFieldError("venueId", "Choose one of this group’s venues.")
    if court_count > venue.court_count:
        noun = "court" if venue.court_count == 1 else "courts"
        message = f"{venue.name} has only {venue.court_count} {noun}."
        raise InvalidFieldError(court_count_field, message)
    return venue
