from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.models.base import Base


class PublicLink(Base):
    """Grants anyone who has `token` read access to a series' page. Revoking deletes the row."""

    __tablename__ = "public_link"

    series_id: Mapped[int] = mapped_column(
        ForeignKey("series.id", ondelete="CASCADE"), primary_key=True
    )
    # Not hashed, because captains share the same link again.
    token: Mapped[str] = mapped_column(String(32), unique=True)
