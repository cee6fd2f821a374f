"""The Notifications screen: a user's notifications from all of their groups, newest first."""

from datetime import timedelta

from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.orm import aliased

from upcourt.models.notifications import Notification
from upcourt.schemas.notifications import NotificationEvent, NotificationPage, NotificationResponse
from upcourt.services.context import Context, open_transaction
from upcourt.services.notifications.details import NotificationDetails, load_details
from upcourt.services.notifications.event_labels import get_local_start
from upcourt.services.notifications.texts import render_text
from upcourt.services.notifications.unread import is_addressed_to
from upcourt.services.runtime import Runtime

PAGE_SIZE = 20
RETENTION_PERIOD = timedelta(days=90)
DELETE_BATCH_SIZE = 1000

CursorRow = aliased(Notification)

PAGE_IDS_QUERY = (
    select(Notification.id)
    .where(is_addressed_to(bindparam("user_id")))
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(PAGE_SIZE + 1)
)


async def list_notifications(
    context: Context, user_id: int, cursor: int | None
) -> NotificationPage:
    id_query = PAGE_IDS_QUERY
    if cursor is not None:
        id_query = id_query.join(CursorRow, CursorRow.id == cursor).where(
            tuple_(Notification.created_at, Notification.id)
            < tuple_(CursorRow.created_at, CursorRow.id)
        )
    notification_ids = list(await context.db.scalars(id_query, {"user_id": user_id}))
    page_ids = notification_ids[:PAGE_SIZE]
    details_by_row = await load_details(context, Notification, page_ids)
    return NotificationPage(
        items=[_build_response(row, details) for row, details in details_by_row.items()],
        next_cursor=page_ids[-1] if len(notification_ids) > PAGE_SIZE else None,
    )


async def delete_old_notifications(runtime: Runtime) -> None:
    has_more_rows = True
    while has_more_rows:
        async with open_transaction(runtime) as context:
            is_old = Notification.created_at < context.get_current_time() - RETENTION_PERIOD
            id_query = select(Notification.id).where(is_old).limit(DELETE_BATCH_SIZE)
            old_ids = list(await context.db.scalars(id_query))
            await context.db.execute(delete(Notification).where(Notification.id.in_(old_ids)))
        has_more_rows = len(old_ids) == DELETE_BATCH_SIZE


def _build_response(
    notification: Notification, details: NotificationDetails
) -> NotificationResponse:
    text, event = render_text(details), details.event
    return NotificationResponse(
        id=notification.id,
        target=details.build_target(),
        title=text.title,
        body=text.body,
        event=(
            NotificationEvent(series_name=event.series.name, starts_at=get_local_start(event))
            if event
            else None
        ),
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )
