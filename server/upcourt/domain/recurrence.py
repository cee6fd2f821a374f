"""Start times of the weekly events of a series."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_weekday(local_date: date) -> int:
    """Return the weekday of `local_date`, where 0 is Sunday."""
    return local_date.isoweekday() % 7


def convert_to_utc(local_date: date, local_time: time, time_zone: str) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def generate_start_times(
    first_date: date, start_time: time, time_zone: str, week_count: int
) -> list[datetime]:
    """Return `week_count` UTC start times that keep `start_time` across clock changes."""
    return [
        convert_to_utc(first_date + timedelta(weeks=week_index), start_time, time_zone)
        for week_index in range(week_count)
    ]
