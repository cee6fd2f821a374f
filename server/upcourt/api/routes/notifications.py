from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain
from upcourt.api.dependencies import ConfirmedCaller, RequestContext
from upcourt.schemas.notifications import DeviceRequest, DeviceResponse, EventMessageResponse
from upcourt.services.notifications import devices, manual_messages

router = APIRouter(tags=["notifications"])


@router.post("/events/{event_id}/call-subs")
async def call_subs(access: EventForCaptain, context: RequestContext) -> EventMessageResponse:
    return await manual_messages.call_subs(context, access.resource)


@router.post("/events/{event_id}/remind")
async def remind_members(access: EventForCaptain, context: RequestContext) -> EventMessageResponse:
    return await manual_messages.remind_members(context, access.resource)


@router.put("/me/device")
async def register_device(
    body: DeviceRequest, caller: ConfirmedCaller, context: RequestContext
) -> DeviceResponse:
    return await devices.register_device(context, caller, body)


@router.delete("/me/device", status_code=HTTPStatus.NO_CONTENT)
async def unregister_device(caller: ConfirmedCaller, context: RequestContext) -> None:
    await devices.unregister_device(context, caller)
