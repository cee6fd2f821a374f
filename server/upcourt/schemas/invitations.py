from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from upcourt.domain.enums import Sport
from upcourt.schemas.base import Schema, normalize_email


def normalize_listed_email(value: str) -> str:
    """In a list, the message has to name the address that is invalid."""
    try:
        return normalize_email(value)
    except ValueError as error:
        raise ValueError(f"“{value}” isn’t a valid email address.") from error


ListedEmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_listed_email)]


class InviteRequest(Schema):
    emails: list[ListedEmailAddress] = Field(min_length=1, max_length=500)


class InviteResponse(Schema):
    invited_count: int
    skipped_count: int = Field(description="Addresses of members and of pending invitations.")


class SentInvitation(Schema):
    """A pending invitation, as the group's captains see it."""

    id: int
    email: str
    invitee_name: str | None
    guest_id: int | None
    sent_at: datetime


class ReceivedInvitation(Schema):
    """A pending invitation, as its recipient sees it."""

    id: int
    group_name: str
    sport: Sport
    inviter_name: str
