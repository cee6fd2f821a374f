"""SQLAlchemy models. Importing the package registers every table in `Base.metadata`."""

from upcourt.models import (
    accounts,
    chat,
    courts,
    events,
    groups,
    invitations,
    notifications,
    results,
    series,
    sharing,
)
from upcourt.models.base import Base

__all__ = [
    "Base",
    "accounts",
    "chat",
    "courts",
    "events",
    "groups",
    "invitations",
    "notifications",
    "results",
    "series",
    "sharing",
]
