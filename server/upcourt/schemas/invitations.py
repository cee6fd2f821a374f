from datetime import datetime

from upcourt.schemas.base import Schema


class SentInvitation(Schema):
    """A pending invitation, as the group's captains see it."""

    id: int
    email: str
    sent_at: datetime
