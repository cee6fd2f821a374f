from enum import StrEnum

from pydantic import Field

from upcourt.schemas.base import MemberSummary, Schema
from upcourt.schemas.event_header import EventHeader
from upcourt.schemas.results import ResultResponse
from upcourt.schemas.rsvps import RsvpStatus
from upcourt.schemas.venues import VenueResponse


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class EventSummary(EventHeader):
    venue: VenueResponse
    court_count: int
    capacity: int
    cancel_reason: str | None
    is_surplus: bool = Field(description="Cancelled by shortening or finishing its series.")
    my_rsvp: RsvpStatus


class EventList(Schema):
    items: list[EventSummary]


class EventPage(EventList):
    next_cursor: int | None


class CourtPlayer(MemberSummary):
    is_sub: bool
    counts_in_standings: bool


class PublishedCourt(Schema):
    id: int
    court_number: int
    side_a: list[int]
    side_b: list[int]
    players: list[CourtPlayer]
    result: ResultResponse | None = Field(description="The latest result of these players.")


class Attendee(MemberSummary):
    is_sub: bool
    is_guest: bool
    rsvp: RsvpStatus
    is_answered_by_captain: bool


class EventDetail(EventSummary):
    in_count: int
    out_count: int
    no_answer_count: int
    attendees: list[Attendee] = Field(description="In queue order, then the others by name.")
    courts: list[PublishedCourt]
