from typing import Annotated

from pydantic import Field

from upcourt.schemas.base import CourtCount, RowId, Schema, SingleLine
from upcourt.schemas.series import ClockTime, LocalDate


class ChangeEventRequest(Schema):
    """`date` and `startTime` are in the series' time zone."""

    date: LocalDate
    start_time: ClockTime
    venue_id: RowId
    court_count: CourtCount


class CancelEventRequest(Schema):
    reason: Annotated[str, Field(max_length=200), SingleLine] = ""
