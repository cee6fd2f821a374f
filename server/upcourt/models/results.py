from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.domain.enums import MatchOutcome, ResultState
from upcourt.domain.score import SetScore
from upcourt.models.base import Base
from upcourt.models.courts import CourtAssignment
from upcourt.models.groups import GroupEntity, Membership


class Result(GroupEntity):
    """A submitted score. The score is immutable: a replacement or a correction is a new row."""

    __tablename__ = "result"
    __table_args__ = (
        UniqueConstraint("assignment_id", "client_id"),
        Index(None, "group_id", "state"),
    )

    assignment_id: Mapped[int] = mapped_column(
        ForeignKey("court_assignment.id", ondelete="CASCADE")
    )
    # Games per set: [{"a": 6, "b": 3}, ...].
    sets: Mapped[list[dict[str, int]]] = mapped_column(JSON)
    # Points of a match tiebreak, which `sets` holds as a last set of 1–0.
    tiebreak: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))
    outcome: Mapped[MatchOutcome]
    state: Mapped[ResultState]
    # Idempotency key of the submission.
    client_id: Mapped[str] = mapped_column(String(64))
    submitted_by_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    submitted_at: Mapped[datetime]
    decided_by_id: Mapped[int | None] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE")
    )
    reject_reason: Mapped[str | None] = mapped_column(String(200))

    assignment: Mapped[CourtAssignment] = relationship(lazy="raise", innerjoin=True)
    submitted_by: Mapped[Membership] = relationship(lazy="raise", foreign_keys=submitted_by_id)

    @property
    def set_scores(self) -> list[SetScore]:
        return [SetScore(**games) for games in self.sets]

    @property
    def tiebreak_points(self) -> SetScore | None:
        return SetScore(**self.tiebreak) if self.tiebreak else None

    def has_same_score(self, other: "Result") -> bool:
        return (
            self.sets == other.sets
            and self.tiebreak == other.tiebreak
            and self.outcome is other.outcome
        )

    def mark_approved(self, member: Membership) -> None:
        self.state = ResultState.APPROVED
        self.decided_by_id = member.id

    def mark_rejected(self, member: Membership, reason: str) -> None:
        self.state = ResultState.REJECTED
        self.reject_reason = reason
        self.decided_by_id = member.id


class Standing(Base):
    """A cached row of a series' table, rebuilt from the approved results."""

    __tablename__ = "standing"

    series_id: Mapped[int] = mapped_column(
        ForeignKey("series.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE"), primary_key=True
    )
    rank: Mapped[int]
    played: Mapped[int]
    won: Mapped[int]
    lost: Mapped[int]
    sets_won: Mapped[int]
    sets_lost: Mapped[int]
    games_won: Mapped[int]
    games_lost: Mapped[int]
    points: Mapped[int]
    movement: Mapped[int]
    court_movement: Mapped[int]
    next_court_number: Mapped[int | None]
