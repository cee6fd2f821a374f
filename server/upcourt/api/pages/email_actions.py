"""The RSVP and unsubscribe pages. Only POST changes state: mail scanners follow links."""

from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from upcourt.api.dependencies import RequestContext
from upcourt.api.pages.email_action_route import EmailActionRoute
from upcourt.api.pages.rendering import render_page
from upcourt.domain.enums import RsvpAnswer
from upcourt.services.notifications import rsvp_links, subscriptions
from upcourt.services.notifications.event_labels import format_event_start
from upcourt.services.schedule.rsvps import store_answer

AnswerChoice = Literal["in", "out"]


router = APIRouter(include_in_schema=False, route_class=EmailActionRoute)


@router.get("/rsvp/{token}")
async def show_rsvp_page(
    token: str, context: RequestContext, answer: AnswerChoice | None = None
) -> HTMLResponse:
    link = await rsvp_links.resolve_rsvp_link(context, token)
    return render_page(
        "rsvp",
        link=link,
        start_label=format_event_start(link.event),
        rsvp=await rsvp_links.load_rsvp_status(context, link),
        proposed_answer=answer,
    )


@router.post("/rsvp/{token}")
async def submit_rsvp_page(
    token: str, answer: Annotated[AnswerChoice, Form()], context: RequestContext
) -> RedirectResponse:
    link = await rsvp_links.resolve_rsvp_link(context, token)
    submitted_at = context.get_current_time()
    await store_answer(context, link.event, link.member, RsvpAnswer(answer), submitted_at)
    # After a redirect, reloading the page cannot submit an old answer again.
    return RedirectResponse(token, HTTPStatus.SEE_OTHER)


@router.get("/unsubscribe/{token}")
async def show_subscription_page(token: str, context: RequestContext) -> HTMLResponse:
    address_hash = subscriptions.read_address_hash(context.settings, token)
    is_subscribed = await subscriptions.is_subscribed(context, address_hash)
    return render_page("subscription", is_subscribed=is_subscribed, is_saved=False)


@router.post("/unsubscribe/{token}")
async def submit_subscription_page(
    token: str, context: RequestContext, is_subscribed: Annotated[bool, Form()] = False
) -> HTMLResponse:
    """A mail client's one-click request has no `is_subscribed`, and must get no redirect."""
    address_hash = subscriptions.read_address_hash(context.settings, token)
    await subscriptions.set_subscription(context, address_hash, is_enabled=is_subscribed)
    return render_page("subscription", is_subscribed=is_subscribed, is_saved=True)
