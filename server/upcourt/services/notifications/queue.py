"""Writes notifications and their deliveries in the transaction that causes them."""

from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import Insert, insert

from upcourt.models.notifications import Delivery, DeliveryQueue, Notification, NotificationKind
from upcourt.services.context import Context

NOTIFICATION_INSERT = insert(Notification)
DELIVERY_INSERT = insert(Delivery)


async def notify_members(
    context: Context,
    kind: NotificationKind,
    member_ids: Iterable[int],
    *,
    event_id: int | None = None,
    result_id: int | None = None,
    subject_member_id: int | None = None,
) -> None:
    current_time = context.get_current_time()
    rows = [
        {
            "kind": kind,
            "member_id": member_id,
            "event_id": event_id,
            "result_id": result_id,
            "subject_member_id": subject_member_id,
            "created_at": current_time,
        }
        for member_id in member_ids
    ]
    await _insert_rows(context, NOTIFICATION_INSERT, rows)
    await _insert_deliveries(context, DeliveryQueue.PUSH, rows)


async def queue_chat_pushes(context: Context, message_id: int, member_ids: Iterable[int]) -> None:
    rows = [
        {"kind": NotificationKind.CHAT_MESSAGE, "member_id": member_id, "message_id": message_id}
        for member_id in member_ids
    ]
    await _insert_deliveries(context, DeliveryQueue.PUSH, rows)


async def queue_invitation_emails(context: Context, invitation_ids: Iterable[int]) -> None:
    rows = [
        {"kind": NotificationKind.GROUP_INVITATION, "invitation_id": invitation_id}
        for invitation_id in invitation_ids
    ]
    await _insert_deliveries(context, DeliveryQueue.EMAIL, rows)


def queue_code_email(context: Context, email_code_id: int) -> None:
    current_time = context.get_current_time()
    context.db.add(
        Delivery(
            kind=NotificationKind.EMAIL_CODE,
            email_code_id=email_code_id,
            queue=DeliveryQueue.CODE_EMAIL,
            created_at=current_time,
            next_attempt_at=current_time,
        )
    )


async def _insert_deliveries(
    context: Context, queue: DeliveryQueue, rows: Sequence[Mapping[str, object]]
) -> None:
    current_time = context.get_current_time()
    schedule = {"queue": queue, "created_at": current_time, "next_attempt_at": current_time}
    await _insert_rows(context, DELIVERY_INSERT, [{**row, **schedule} for row in rows])


async def _insert_rows(
    context: Context, statement: Insert, rows: Sequence[Mapping[str, object]]
) -> None:
    if rows:
        # The rows may reference unflushed ones.
        await context.db.flush()
        connection = await context.db.connection()
        await connection.execute(statement, rows)
