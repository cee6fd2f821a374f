from datetime import date, datetime, time
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, PlainSerializer, ValidationInfo, field_validator

from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat, SeriesStatus, WaitlistPolicy
from upcourt.domain.recurrence import get_weekday
from upcourt.schemas.base import CourtCount, Name, RowId, Schema
from upcourt.schemas.venues import VenueResponse

KNOWN_TIME_ZONES = frozenset(available_timezones())
SUPPORTED_YEARS = range(2000, 2100)


def check_time_zone(time_zone: str) -> str:
    if time_zone not in KNOWN_TIME_ZONES:
        raise ValueError("We don’t know this time zone. Check your phone’s date and time settings.")
    return time_zone


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"Choose a date from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return value


def check_clock_time(value: time) -> time:
    if value != time(value.hour, value.minute):
        raise ValueError("Enter a time such as 19:00.")
    return value


def format_clock_time(value: time) -> str:
    return value.strftime("%H:%M")


LocalDate = Annotated[date, AfterValidator(check_year)]
ClockTime = Annotated[
    time, AfterValidator(check_clock_time), PlainSerializer(format_clock_time, when_used="json")
]
HoursBefore = Annotated[int, Field(ge=1, le=720, validate_default=True)]
Points = Annotated[int, Field(ge=0, le=100)]


class SeriesRequest(Schema):
    """The fields that a captain sets, and can change later."""

    name: Name
    format: SeriesFormat
    play_type: PlayType
    venue_id: RowId
    first_date: LocalDate
    weekday: int = Field(ge=0, le=6, description="The weekday of firstDate; 0 is Sunday.")
    start_time: ClockTime
    duration_minutes: int = Field(default=90, ge=15, le=720)
    weeks: int = Field(ge=1, le=52)
    courts: CourtCount
    assign_rule: AssignRule
    waitlist_policy: WaitlistPolicy = WaitlistPolicy.EARLIEST_ANSWER
    invite_hours_before: HoursBefore = 120
    reminder_hours_before: HoursBefore = 48
    last_call_hours_before: HoursBefore = 24
    points_win: Points = 2
    points_loss: Points = 0

    @field_validator("weekday")
    @classmethod
    def check_weekday(cls, weekday: int, info: ValidationInfo) -> int:
        if "first_date" in info.data and weekday != get_weekday(info.data["first_date"]):
            raise ValueError("The first date isn’t on this weekday.")
        return weekday

    @field_validator("reminder_hours_before")
    @classmethod
    def check_reminder_follows_invite(cls, hours: int, info: ValidationInfo) -> int:
        if "invite_hours_before" in info.data and hours >= info.data["invite_hours_before"]:
            raise ValueError("The reminder must come after the invitation.")
        return hours

    @field_validator("last_call_hours_before")
    @classmethod
    def check_last_call_follows_reminder(cls, hours: int, info: ValidationInfo) -> int:
        if "reminder_hours_before" in info.data and hours >= info.data["reminder_hours_before"]:
            raise ValueError("The last call must come after the reminder.")
        return hours


class CreateSeriesRequest(SeriesRequest):
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    seed_series_id: RowId | None = Field(
        default=None, description="A finished series whose final standings seed the first courts."
    )


class SeriesResponse(Schema):
    id: int
    group_id: int
    name: str
    format: SeriesFormat
    play_type: PlayType
    weeks: int
    status: SeriesStatus
    venue_id: int
    first_date: date
    weekday: int
    start_time: ClockTime
    time_zone: str
    duration_minutes: int
    courts: int
    assign_rule: AssignRule
    waitlist_policy: WaitlistPolicy
    invite_hours_before: int
    reminder_hours_before: int
    last_call_hours_before: int
    points_win: int
    points_loss: int


class SeriesDetail(SeriesResponse):
    has_published_courts: bool = Field(description="When true, playType cannot change.")


class SeriesEditor(Schema):
    """The data of the form that edits `series`, or copies it for the next season."""

    series: SeriesDetail
    venues: list[VenueResponse]


class NewSeriesEditor(Schema):
    """The data of the form that creates a series."""

    venues: list[VenueResponse]
    last_finished_series: SeriesResponse | None


class NextSeriesEvent(Schema):
    week_number: int
    starts_at: datetime = Field(description="Carries the UTC offset of the series' time zone.")


class SeriesListItem(SeriesResponse):
    venue_name: str
    next_event: NextSeriesEvent | None


class SeriesList(Schema):
    items: list[SeriesListItem]


class SeriesUpdateResponse(SeriesResponse):
    changed_event_count: int = Field(description="Events updated, added, restored or cancelled.")
    unchanged_event_count: int = Field(description="The other events that are not cancelled.")
