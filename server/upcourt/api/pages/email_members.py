"""The pages on which a person without an account joins and leaves a group."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from upcourt.api.dependencies import RequestContext
from upcourt.api.error_handlers import describe_validation_error
from upcourt.api.pages.email_action_route import EmailActionRoute
from upcourt.api.pages.rendering import render_page
from upcourt.api.pages.store_links import list_store_links
from upcourt.models.groups import Group
from upcourt.schemas.base import DisplayName
from upcourt.services.groups import email_members, invitation_links

router = APIRouter(include_in_schema=False, route_class=EmailActionRoute)

DISPLAY_NAME_ADAPTER = TypeAdapter[str](DisplayName)


@router.get("/invitation/{token}")
async def show_invitation_page(token: str, context: RequestContext) -> HTMLResponse:
    invitation = await invitation_links.resolve_invitation_link(context, token)
    return render_page(
        "invitation", invitation=invitation, display_name=invitation.invitee_name or "", error=None
    )


@router.post("/invitation/{token}")
async def submit_invitation_page(
    token: str, context: RequestContext, display_name: Annotated[str, Form()] = ""
) -> HTMLResponse:
    invitation = await invitation_links.resolve_invitation_link(context, token)
    try:
        display_name = DISPLAY_NAME_ADAPTER.validate_python(display_name)
    except ValidationError as error:
        return render_page(
            "invitation",
            HTTPStatus.UNPROCESSABLE_ENTITY,
            invitation=invitation,
            display_name=display_name,
            error=describe_validation_error(error.errors()[0]),
        )
    # The savepoint restores the invitation if the group turns out to be full.
    async with context.db.begin_nested():
        member = await email_members.accept_invitation_link(context, token, display_name)
    return render_page(
        "invitation_accepted",
        invitation=invitation,
        member=member,
        store_links=list_store_links(context.settings),
    )


@router.get("/membership/{token}")
async def show_leave_page(token: str, context: RequestContext) -> HTMLResponse:
    member = await invitation_links.resolve_membership_link(context, token)
    group = await context.db.get_one(Group, member.group_id)
    return render_page("leave_group", member=member, group=group)


@router.post("/membership/{token}")
async def submit_leave_page(token: str, context: RequestContext) -> HTMLResponse:
    await email_members.leave_by_link(context, token)
    return render_page(
        "message",
        heading="You’ve left the group",
        message="You’ll get no more emails from it. To come back, ask a captain to invite you.",
    )
