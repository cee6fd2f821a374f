from fastapi import APIRouter
from fastapi.routing import APIRoute

from upcourt.api.pages import (
    account_deletion,
    app_links,
    email_actions,
    email_members,
    invites,
    legal,
    public_series,
)
from upcourt.api.routes import (
    auth,
    chat,
    courts,
    event_changes,
    events,
    groups,
    health,
    home,
    invitations,
    me,
    members,
    moderation,
    notifications,
    records,
    results,
    roster_import,
    rsvps,
    series,
    sharing,
    socket,
    standings,
    venues,
)
from upcourt.schemas.base import ErrorResponse


def get_operation_id(route: APIRoute) -> str:
    return route.name


router = APIRouter(
    generate_unique_id_function=get_operation_id,
    responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
)
for module in (
    health,
    auth,
    me,
    groups,
    members,
    roster_import,
    invitations,
    venues,
    home,
    series,
    event_changes,
    events,
    rsvps,
    courts,
    results,
    standings,
    records,
    sharing,
    notifications,
    chat,
    moderation,
    socket,
    account_deletion,
    email_actions,
    invites,
    app_links,
    legal,
    public_series,
    email_members,
):
    router.include_router(module.router)
