from fastapi import FastAPI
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

# FastAPI tries the routes in order, so those with the most requests come first.
ROUTE_MODULES = (
    health,
    home,
    events,
    chat,
    rsvps,
    groups,
    standings,
    records,
    results,
    auth,
    me,
    members,
    roster_import,
    invitations,
    venues,
    series,
    event_changes,
    courts,
    sharing,
    notifications,
    moderation,
    socket,
    account_deletion,
    email_actions,
    invites,
    app_links,
    legal,
    public_series,
    email_members,
)


def get_operation_id(route: APIRoute) -> str:
    return route.name


def include_routers(app: FastAPI) -> None:
    # With a parent router in between, FastAPI would search the routes twice per request.
    for module in ROUTE_MODULES:
        app.include_router(
            module.router,
            generate_unique_id_function=get_operation_id,
            responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        )
