"""The wording of league notifications. Each channel adds the event's name and time itself."""

from dataclasses import dataclass

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.domain.score import format_score, get_winning_side
from upcourt.models.events import Event
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.services.notifications.details import NotificationDetails
from upcourt.services.notifications.matchups import Matchup


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


def render_text(details: NotificationDetails) -> NotificationText:
    if details.result:
        texts = _list_result_texts(details, details.result)
    elif details.event:
        texts = _list_event_texts(details, details.event)
    else:
        texts = _list_group_texts(details)
    return NotificationText(*texts[details.kind])


def _list_event_texts(
    details: NotificationDetails, event: Event
) -> dict[NotificationKind, tuple[str, str]]:
    venue_name = event.venue.name
    matchup_text = describe_matchup(details.matchup) if details.matchup else None
    return {
        NotificationKind.EVENT_INVITE: ("Are you in?", f"You’re invited to play at {venue_name}."),
        NotificationKind.EVENT_REMINDER: (
            "Reminder: in or out?",
            f"Let your captain know if you can play at {venue_name}.",
        ),
        NotificationKind.LAST_CALL: (
            "Last call: players needed",
            f"Can you play at {venue_name}? Spots go to the first to answer In.",
        ),
        NotificationKind.EVENT_CHANGED: (
            "New time or venue",
            f"Check that you can still make it to {venue_name}.",
        ),
        NotificationKind.EVENT_CANCELLED: (
            "Event cancelled",
            event.cancel_reason or "There’s no play at this time.",
        ),
        NotificationKind.SERIES_CHANGED: (
            "The series has moved",
            f"From this event on, check that you can still make it to {venue_name}.",
        ),
        NotificationKind.SERIES_SHORTENED: (
            "The series ends early",
            "This event and the ones after it are cancelled.",
        ),
        NotificationKind.COURTS_PUBLISHED: (
            "Your court is set",
            matchup_text or "You’re no longer on a court.",
        ),
        NotificationKind.SPOT_GIVEN: (
            "You’ve got a spot",
            matchup_text or f"A spot opened up for you at {venue_name}.",
        ),
        NotificationKind.SPOT_LOST: (
            "You’re on the waitlist",
            "The courts have changed. We’ll tell you if a spot opens up.",
        ),
        NotificationKind.PLAYER_DROPPED_OUT: (
            f"{details.subject_name} dropped out",
            "Their spot goes to the next player in line.",
        ),
    }


def _list_result_texts(
    details: NotificationDetails, result: Result
) -> dict[NotificationKind, tuple[str, str]]:
    own_side = details.matchup.side if details.matchup else CourtSide.A
    winning_side = get_winning_side(result.set_scores)
    winners_score = format_score(result.set_scores, result.tiebreak_points, winning_side)
    own_score = format_score(result.set_scores, result.tiebreak_points, own_side)
    return {
        NotificationKind.RESULT_SUBMITTED: (
            "Result to approve" if result.state is ResultState.PENDING else "Result entered",
            f"{winners_score}, entered by {result.submitted_by.display_name}.",
        ),
        NotificationKind.RESULT_APPROVED: ("Result approved", f"The score was {own_score}."),
        NotificationKind.RESULT_REJECTED: (
            "Result rejected",
            f"{own_score} wasn’t approved: {result.reject_reason}",
        ),
        NotificationKind.RESULT_CORRECTED: (
            "Result corrected",
            f"A captain changed the score to {own_score}.",
        ),
    }


def _list_group_texts(details: NotificationDetails) -> dict[NotificationKind, tuple[str, str]]:
    return {
        NotificationKind.REPORT_OPENED: (
            "Report to review",
            f"A member of {details.group.name} sent a report.",
        )
    }


def describe_matchup(matchup: Matchup) -> str:
    parts = [f"Court {matchup.court_number}"]
    if matchup.partner_names:
        parts.append(f"with {' and '.join(matchup.partner_names)}")
    if matchup.opponent_names:
        parts.append(f"against {' and '.join(matchup.opponent_names)}")
    return ", ".join(parts) + "."
