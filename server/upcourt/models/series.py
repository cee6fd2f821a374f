from datetime import date, time

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat, SeriesStatus, WaitlistPolicy
from upcourt.domain.recurrence import get_weekday
from upcourt.models.groups import GroupEntity


class Series(GroupEntity):
    __tablename__ = "series"

    name: Mapped[str] = mapped_column(String(60))
    format: Mapped[SeriesFormat]
    play_type: Mapped[PlayType]
    venue_id: Mapped[int] = mapped_column(ForeignKey("venue.id"))
    first_date: Mapped[date]
    start_time: Mapped[time]
    time_zone: Mapped[str] = mapped_column(String(64))
    duration_minutes: Mapped[int]
    weeks: Mapped[int]
    courts: Mapped[int]
    assign_rule: Mapped[AssignRule]
    waitlist_policy: Mapped[WaitlistPolicy]
    invite_hours_before: Mapped[int]
    reminder_hours_before: Mapped[int]
    last_call_hours_before: Mapped[int]
    points_win: Mapped[int]
    points_loss: Mapped[int]
    # The finished series whose final standings order the players who have no match here yet.
    seed_series_id: Mapped[int | None] = mapped_column(ForeignKey("series.id", ondelete="SET NULL"))
    status: Mapped[SeriesStatus] = mapped_column(default=SeriesStatus.ACTIVE, index=True)
    # A captain finished the series early. Otherwise its events and results decide `status`.
    is_finished_by_captain: Mapped[bool] = mapped_column(default=False)

    @property
    def weekday(self) -> int:
        return get_weekday(self.first_date)
