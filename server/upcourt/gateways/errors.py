"""The outcomes of a failed send, which the mail and push gateways share."""

from datetime import timedelta


class TemporarySendError(Exception):
    """The same message may succeed later, but not before `retry_after` has passed."""

    def __init__(self, message: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PermanentSendError(Exception):
    """Repeating the same message cannot succeed."""


class InvalidDeviceTokenError(PermanentSendError):
    """No message to the same device token can succeed."""
