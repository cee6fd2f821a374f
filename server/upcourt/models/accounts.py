from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.models.base import Base, Entity


class User(Entity):
    __tablename__ = "user"
    __table_args__ = (Index(None, "email_verified", "created_at"),)

    email: Mapped[str] = mapped_column(String(254), unique=True)
    password_hash: Mapped[str] = mapped_column(String(60))
    display_name: Mapped[str] = mapped_column(String(40))
    email_verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class AuthToken(Base):
    """One sign-in. A JWT is valid only while the row that it names exists."""

    __tablename__ = "auth_token"

    id: Mapped[str] = mapped_column(String(32), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    last_used_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    CONFIRM_EMAIL = "confirmEmail"
    RESET_PASSWORD = "resetPassword"
    DELETE_ACCOUNT = "deleteAccount"


class EmailCode(Entity):
    """A one-time code. `code_hash` and `expires_at` are null until its email is sent."""

    __tablename__ = "email_code"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    user_id: Mapped[int] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str | None] = mapped_column(String(64))
    expires_at: Mapped[datetime | None]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
