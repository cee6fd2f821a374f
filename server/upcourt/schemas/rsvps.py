from typing import Literal

from pydantic import Field

from upcourt.domain.enums import RsvpAnswer
from upcourt.schemas.base import RowId, Schema

MAX_AGE_MS = 10 * 365 * 24 * 60 * 60 * 1000


class RsvpRequest(Schema):
    answer: Literal[RsvpAnswer.IN, RsvpAnswer.OUT]
    age_ms: int = Field(default=0, ge=0, le=MAX_AGE_MS, description="The time since the tap.")


class AdvanceRsvpRequest(RsvpRequest):
    event_ids: list[RowId] = Field(min_length=1, max_length=104)


class RsvpStatus(Schema):
    answer: RsvpAnswer
    waitlist_position: int | None
    is_standby: bool
    court_number: int | None


class SkippedEvent(Schema):
    event_id: int
    message: str


class AdvanceRsvpResponse(Schema):
    applied_event_ids: list[int]
    skipped_events: list[SkippedEvent]
