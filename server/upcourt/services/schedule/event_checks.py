from datetime import datetime

from upcourt.domain.enums import EventState
from upcourt.errors import ConflictError
from upcourt.models.events import Event


def check_not_cancelled(event: Event) -> None:
    if event.state is EventState.CANCELLED:
        raise ConflictError("event_cancelled", "This event was cancelled.")


def check_event_open(event: Event, current_time: datetime) -> None:
    check_not_cancelled(event)
    if current_time >= event.starts_at:
        raise ConflictError("event_started", "This event has already started.")
