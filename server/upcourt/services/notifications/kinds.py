"""Classifies the kinds of notification that members receive."""

from upcourt.domain.prompts import PromptStep
from upcourt.models.notifications import NotificationCategory, NotificationKind

KIND_BY_STEP = {
    PromptStep.INVITE: NotificationKind.EVENT_INVITE,
    PromptStep.REMINDER: NotificationKind.EVENT_REMINDER,
    PromptStep.LAST_CALL: NotificationKind.LAST_CALL,
}
# A prompt asks for an RSVP, and carries In and Out buttons.
PROMPT_KINDS = tuple(KIND_BY_STEP.values())

CATEGORY_BY_KIND = {
    NotificationKind.EVENT_INVITE: NotificationCategory.INVITATIONS,
    NotificationKind.EVENT_REMINDER: NotificationCategory.REMINDERS,
    NotificationKind.LAST_CALL: NotificationCategory.LAST_CALLS,
    NotificationKind.EVENT_CHANGED: NotificationCategory.SCHEDULE_CHANGES,
    NotificationKind.EVENT_CANCELLED: NotificationCategory.SCHEDULE_CHANGES,
    NotificationKind.SERIES_CHANGED: NotificationCategory.SCHEDULE_CHANGES,
    NotificationKind.SERIES_SHORTENED: NotificationCategory.SCHEDULE_CHANGES,
    NotificationKind.COURTS_PUBLISHED: NotificationCategory.COURTS,
    NotificationKind.SPOT_GIVEN: NotificationCategory.COURTS,
    NotificationKind.SPOT_LOST: NotificationCategory.COURTS,
    NotificationKind.RESULT_APPROVED: NotificationCategory.RESULTS,
    NotificationKind.RESULT_REJECTED: NotificationCategory.RESULTS,
    NotificationKind.RESULT_CORRECTED: NotificationCategory.RESULTS,
    NotificationKind.CHAT_MESSAGE: NotificationCategory.CHAT,
    NotificationKind.PLAYER_DROPPED_OUT: NotificationCategory.CAPTAIN_TASKS,
    NotificationKind.RESULT_SUBMITTED: NotificationCategory.CAPTAIN_TASKS,
    NotificationKind.REPORT_OPENED: NotificationCategory.CAPTAIN_TASKS,
}
