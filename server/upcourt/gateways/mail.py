from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class MailGateway(Protocol):
    async def send(self, email: Email) -> None: ...
