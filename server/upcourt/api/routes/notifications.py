from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain
from upcourt.api.dependencies import ConfirmedCaller, RequestContext
from upcourt.schemas.base import RowId
from upcourt.schemas.notifications import (
    DeviceRequest,
    DeviceResponse,
    EventMessageResponse,
    MarkNotificationsReadRequest,
    NotificationPage,
    NotificationSettingName,
    NotificationSettingRequest,
    NotificationSettings,
)
from upcourt.services.notifications import devices, inbox, manual_messages, preferences, unread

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


@router.get("/notifications")
async def list_notifications(
    caller: ConfirmedCaller, context: RequestContext, cursor: RowId | None = None
) -> NotificationPage:
    return await inbox.list_notifications(context, caller.user_id, cursor)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(
    body: MarkNotificationsReadRequest, caller: ConfirmedCaller, context: RequestContext
) -> None:
    await unread.mark_notifications_read(context, caller.user_id, body.last_id)


@router.get("/me/notification-settings")
async def get_notification_settings(
    caller: ConfirmedCaller, context: RequestContext
) -> NotificationSettings:
    return await preferences.get_settings(context, caller.user_id)


@router.put("/me/notification-settings/{name}", status_code=HTTPStatus.NO_CONTENT)
async def update_notification_setting(
    name: NotificationSettingName,
    body: NotificationSettingRequest,
    caller: ConfirmedCaller,
    context: RequestContext,
) -> None:
    await preferences.update_setting(context, caller.user_id, name, is_enabled=body.is_enabled)
