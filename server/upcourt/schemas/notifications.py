from datetime import datetime
from typing import Literal

from pydantic import Field

from upcourt.gateways.push import PushPlatform
from upcourt.models.notifications import NotificationCategory, NotificationKind
from upcourt.schemas.base import RowId, Schema

NotificationSettingName = NotificationCategory | Literal["email"]


class EventMessageResponse(Schema):
    recipient_count: int


class DeviceRequest(Schema):
    platform: PushPlatform
    token: str = Field(max_length=512, pattern="^[!-~]+$")


class DeviceResponse(Schema):
    is_push_available: bool = Field(description="False if the server cannot push to the device.")


class NotificationTarget(Schema):
    """Decides which screen a notification opens. It is also the data of a push."""

    kind: NotificationKind
    group_id: int
    event_id: int | None = None
    thread_id: int | None = None


class NotificationEvent(Schema):
    series_name: str
    starts_at: datetime = Field(description="Carries the UTC offset of the series' time zone.")


class NotificationResponse(Schema):
    id: int
    target: NotificationTarget
    title: str
    body: str
    event: NotificationEvent | None
    created_at: datetime
    is_read: bool


class NotificationPage(Schema):
    items: list[NotificationResponse]
    next_cursor: int | None


class MarkNotificationsReadRequest(Schema):
    last_id: RowId = Field(description="The newest notification that the user has seen.")


class NotificationSettingRequest(Schema):
    is_enabled: bool


class NotificationSettings(Schema):
    disabled_names: list[NotificationSettingName]
