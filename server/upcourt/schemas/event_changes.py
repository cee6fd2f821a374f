from typing import Annotated

from pydantic import Field

from upcourt.schemas.base import CourtCount, RowId, Schema, SingleLine
from upcourt.schemas.event_header import EventHeader
from upcourt.schemas.series import ClockTime, LocalDate
from upcourt.schemas.venues import VenueResponse


class EditableEvent(EventHeader):
    venue: VenueResponse
    court_count: int
    has_result: bool = Field(description="When true, the date and the time cannot change.")
    playing_count: int
    waitlisted_count: int


class EventEditor(Schema):
    """The data of the form that changes `event`."""

    event: EditableEvent
    venues: list[VenueResponse]


class ChangeEventRequest(Schema):
    """`date` and `startTime` are in the series' time zone."""

    date: LocalDate
    start_time: ClockTime
    venue_id: RowId
    court_count: CourtCount


class CancelEventRequest(Schema):
    reason: Annotated[str, Field(max_length=200), SingleLine] = ""
