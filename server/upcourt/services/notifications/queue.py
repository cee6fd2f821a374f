"""Writes notifications and their deliveries in the transaction that causes them."""

from collections.abc import Iterable

from sqlalchemy import insert

from upcourt.models.notifications import Delivery, Notification, NotificationKind
from upcourt.services.context import Context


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
    if rows:
        await context.db.execute(insert(Notification), rows)
        await context.db.execute(insert(Delivery).values(next_attempt_at=current_time), rows)


def queue_code_email(context: Context, email_code_id: int) -> None:
    current_time = context.get_current_time()
    context.db.add(
        Delivery(
            kind=NotificationKind.EMAIL_CODE,
            email_code_id=email_code_id,
            created_at=current_time,
            next_attempt_at=current_time,
        )
    )
