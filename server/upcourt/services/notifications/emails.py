"""Composes the email of a delivery."""

from dataclasses import replace

from upcourt.gateways.mail import Email
from upcourt.models.notifications import Delivery, NotificationKind
from upcourt.services.accounts.codes import compose_code_email
from upcourt.services.context import Context
from upcourt.services.groups.invitation_email import compose_invitation_email
from upcourt.services.groups.invitation_links import build_membership_url
from upcourt.services.notifications.details import NotificationDetails
from upcourt.services.notifications.event_labels import format_event_start
from upcourt.services.notifications.kinds import PROMPT_KINDS
from upcourt.services.notifications.recipients import Recipient, resolve_recipients
from upcourt.services.notifications.relevance import load_relevant_details
from upcourt.services.notifications.rsvp_links import build_rsvp_url
from upcourt.services.notifications.subscriptions import (
    build_unsubscribe_url,
    hash_address,
    is_subscribed,
)
from upcourt.services.notifications.texts import describe_matchup, render_text
from upcourt.services.templating import render_email
from upcourt.settings import Settings

KINDS_WITH_RSVP_LINK = (
    *PROMPT_KINDS,
    NotificationKind.EVENT_CHANGED,
    NotificationKind.SERIES_CHANGED,
    NotificationKind.COURTS_PUBLISHED,
    NotificationKind.SPOT_GIVEN,
    NotificationKind.SPOT_LOST,
)


async def compose_email(context: Context, delivery: Delivery) -> Email | None:
    """Return None if `delivery` is outdated, muted or addressed to an unsubscribed recipient."""
    if delivery.email_code_id is not None:
        return await compose_code_email(context, delivery.email_code_id)
    if delivery.invitation_id is not None:
        email = await compose_invitation_email(context, delivery.invitation_id)
    else:
        email = await _compose_league_email(context, delivery)
    settings = context.settings
    if email is None or not await is_subscribed(context, hash_address(settings, email.recipient)):
        return None
    return replace(email, unsubscribe_url=build_unsubscribe_url(settings, email.recipient))


async def _compose_league_email(context: Context, delivery: Delivery) -> Email | None:
    recipient = (await resolve_recipients(context, [delivery.id])).get(delivery.id)
    if recipient is None:
        return None
    details = (await load_relevant_details(context, [delivery.id])).get(delivery.id)
    return _render_league_email(context.settings, recipient, details) if details else None


def _render_league_email(
    settings: Settings, recipient: Recipient, details: NotificationDetails
) -> Email:
    text, event = render_text(details), details.event
    start_label = format_event_start(event) if event else None
    topic = f"{event.series.name}, {start_label}" if event else details.group.name
    rsvp_url = None
    if event and details.kind in KINDS_WITH_RSVP_LINK:
        rsvp_url = build_rsvp_url(settings, details.member_id, event.id)
    # Unlike a push, an email opens no screen that names the players.
    matchup_text = describe_matchup(details.matchup) if details.result and details.matchup else None
    leave_url = None
    if recipient.user_id is None:
        leave_url = build_membership_url(settings, details.member_id)
    return render_email(
        "league",
        recipient=recipient.email,
        subject=f"{text.title} · {topic}",
        text=text,
        matchup_text=matchup_text,
        group=details.group,
        event=event,
        start_label=start_label,
        rsvp_url=rsvp_url,
        leave_url=leave_url,
        is_prompt=details.kind in PROMPT_KINDS,
        unsubscribe_url=build_unsubscribe_url(settings, recipient.email),
    )
