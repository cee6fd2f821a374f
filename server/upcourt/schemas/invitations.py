from datetime import datetime

from upcourt.domain.enums import Sport
from upcourt.schemas.base import Schema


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
