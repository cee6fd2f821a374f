from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str
    # The target of a mail client's one-click unsubscribe (RFC 8058).
    unsubscribe_url: str | None = None


class MailGateway(Protocol):
    async def send(self, email: Email) -> None:
        """Raise TemporarySendError or PermanentSendError unless `email` was accepted."""
