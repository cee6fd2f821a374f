from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the speed of the system clock, from any time that it is set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_current_time(self, current_time: datetime) -> None:
        self._offset = current_time - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
