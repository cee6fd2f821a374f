"""Enumerations shared by the rules, the database and the API. Values are stored and sent as is."""

from enum import StrEnum


class Sport(StrEnum):
    TENNIS = "tennis"
    PADEL = "padel"


class Role(StrEnum):
    CAPTAIN = "captain"
    PLAYER = "player"


class MemberKind(StrEnum):
    ACCOUNT = "account"
    # Accepted an invitation on the web, and has no account.
    EMAIL = "email"
    # Added by a captain, by name alone.
    GUEST = "guest"


class SeriesFormat(StrEnum):
    ROUND_ROBIN = "roundRobin"
    LADDER = "ladder"
    PROGRESSIVE = "progressive"


class SeriesStatus(StrEnum):
    ACTIVE = "active"
    FINISHED = "finished"


class PlayType(StrEnum):
    SINGLES = "singles"
    DOUBLES = "doubles"

    @property
    def side_size(self) -> int:
        return 1 if self is PlayType.SINGLES else 2

    @property
    def court_size(self) -> int:
        return 2 * self.side_size


class AssignRule(StrEnum):
    RANKING = "ranking"
    ROTATION = "rotation"
    MANUAL = "manual"


class WaitlistPolicy(StrEnum):
    EARLIEST_ANSWER = "earliestAnswer"
    MOST_BYES_FIRST = "mostByesFirst"


class EventState(StrEnum):
    SCHEDULED = "scheduled"
    INVITING = "inviting"
    ASSIGNED = "assigned"
    PLAYED = "played"
    CANCELLED = "cancelled"


class RsvpAnswer(StrEnum):
    IN = "in"
    OUT = "out"
    NONE = "none"


class CourtSide(StrEnum):
    A = "a"
    B = "b"


class MatchOutcome(StrEnum):
    COMPLETED = "completed"
    RETIRED = "retired"
    WALKOVER = "walkover"


class ResultState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
