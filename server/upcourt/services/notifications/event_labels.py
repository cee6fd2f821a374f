"""Formats an event's time for pushes, emails and web pages, in the time zone of its series."""

from datetime import datetime
from zoneinfo import ZoneInfo

from upcourt.models.events import Event


def get_local_start(event: Event) -> datetime:
    return event.starts_at.astimezone(ZoneInfo(event.series.time_zone))


def format_event_start(event: Event) -> str:
    """Return a label such as "Tue 12 Jan, 19:00"."""
    starts_at = get_local_start(event)
    return f"{starts_at:%a} {starts_at.day} {starts_at:%b, %H:%M}"
