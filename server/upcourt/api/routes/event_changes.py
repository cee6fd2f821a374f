from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.event_changes import CancelEventRequest, ChangeEventRequest, EventEditor
from upcourt.services.schedule import event_cancellation, event_changes

router = APIRouter(tags=["events"])


@router.get("/events/{event_id}/editor")
async def get_event_editor(access: EventForCaptain, context: RequestContext) -> EventEditor:
    return await event_changes.get_event_editor(context, access.resource)


@router.put("/events/{event_id}", status_code=HTTPStatus.NO_CONTENT)
async def change_event(
    body: ChangeEventRequest, access: EventForCaptain, context: RequestContext
) -> None:
    await event_changes.change_event(context, access.resource, body)


@router.post("/events/{event_id}/cancel", status_code=HTTPStatus.NO_CONTENT)
async def cancel_event(
    body: CancelEventRequest, access: EventForCaptain, context: RequestContext
) -> None:
    await event_cancellation.cancel_event(context, access.resource, access.member, body.reason)
