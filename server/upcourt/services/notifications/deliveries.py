"""Sends queued deliveries."""

from sqlalchemy import select

from upcourt.models.notifications import Delivery
from upcourt.services.accounts.codes import compose_code_email
from upcourt.services.context import open_transaction
from upcourt.services.runtime import Runtime


async def send_due_deliveries(runtime: Runtime) -> None:
    async with open_transaction(runtime) as context:
        deliveries = await context.db.scalars(
            select(Delivery)
            .where(Delivery.next_attempt_at <= context.get_current_time())
            .with_for_update(skip_locked=True)
        )
        for delivery in deliveries.all():
            if delivery.email_code_id is not None:
                email = await compose_code_email(context, delivery.email_code_id)
                if email:
                    await runtime.gateways.mail.send(email)
            await context.db.delete(delivery)
