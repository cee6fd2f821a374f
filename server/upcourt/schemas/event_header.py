from datetime import datetime

from pydantic import Field

from upcourt.domain.enums import EventState, PlayType
from upcourt.schemas.base import Schema


class EventHeader(Schema):
    """What identifies an event on any screen."""

    id: int
    group_id: int
    series_id: int
    series_name: str
    play_type: PlayType
    week_number: int
    week_count: int
    starts_at: datetime = Field(description="Carries the UTC offset of the series' time zone.")
    ends_at: datetime
    state: EventState
