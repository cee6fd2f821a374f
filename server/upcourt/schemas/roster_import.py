from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from upcourt.schemas.base import DisplayName, EmailAddress, Schema


class ImportStatus(StrEnum):
    INVITE = "invite"
    GUEST = "guest"
    ALREADY_MEMBER = "alreadyMember"
    ALREADY_INVITED = "alreadyInvited"
    UNREADABLE = "unreadable"


class ImportPreviewItem(Schema):
    display_name: str | None = Field(description="For an unreadable row, an excerpt of its text.")
    email: str | None
    status: ImportStatus
    note: str | None = Field(description="Explains the status to the captain.")


class ImportPreview(Schema):
    items: list[ImportPreviewItem]


class ImportedPlayer(Schema):
    """A player with an email is invited. A player without one becomes a guest."""

    display_name: DisplayName | None = None
    email: EmailAddress | None = None

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if self.display_name is None and self.email is None:
            raise ValueError("Each player needs a name or an email address.")
        return self


class ImportRequest(Schema):
    items: list[ImportedPlayer] = Field(min_length=1, max_length=500)


class ImportResponse(Schema):
    invited_count: int
    guest_count: int
