"""Sends queued deliveries. No transaction is open while a gateway is called."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog

from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.push import DeviceToken, Push
from upcourt.models.notifications import Delivery, DeliveryQueue
from upcourt.services.context import Context, open_transaction
from upcourt.services.notifications.attempts import (
    delete_deliveries,
    fall_back_or_delete,
    lease_deliveries,
    schedule_retry,
)
from upcourt.services.notifications.devices import delete_device_token, load_device_tokens
from upcourt.services.notifications.emails import compose_email
from upcourt.services.notifications.pushes import compose_pushes
from upcourt.services.notifications.recipients import resolve_recipients
from upcourt.services.runtime import Runtime

# The pushes of a batch share their queries, and are sent at the same time.
PUSH_BATCH_SIZE = 50
# Well below LEASE_DURATION, after which another worker would send the whole batch again.
PUSH_TIMEOUT_SECONDS = 60

# None if the delivery was sent, or needs no sending.
SendError = BaseException | None

logger = structlog.get_logger()


class NoDeviceError(Exception):
    """The recipient of a push has no registered device."""


async def send_due_deliveries(runtime: Runtime) -> None:
    """Attempt every due delivery, one batch at a time."""
    # Pushes precede emails, which they can fall back to.
    for queue in (DeliveryQueue.CODE_EMAIL, DeliveryQueue.PUSH, DeliveryQueue.EMAIL):
        while await attempt_next_batch(runtime, queue):
            pass


async def attempt_next_batch(runtime: Runtime, queue: DeliveryQueue) -> bool:
    """Return False if `queue` has no due delivery."""
    is_push = queue is DeliveryQueue.PUSH
    deliveries = await lease_deliveries(runtime, queue, PUSH_BATCH_SIZE if is_push else 1)
    if not deliveries:
        return False
    try:
        errors = await (_send_pushes if is_push else _send_emails)(runtime, deliveries)
    except Exception as error:
        errors = [error] * len(deliveries)
    async with open_transaction(runtime) as context:
        await _end_attempts(context, dict(zip(deliveries, errors, strict=True)))
    return True


async def _end_attempts(context: Context, errors: dict[Delivery, SendError]) -> None:
    completed, undeliverable = [], []
    for delivery, error in errors.items():
        fields = {
            "delivery_id": delivery.id,
            "kind": delivery.kind.value,
            "queue": delivery.queue.value,
        }
        match error:
            case None:
                completed.append(delivery)
            case NoDeviceError():
                undeliverable.append(delivery)
            case PermanentSendError():
                logger.warning("delivery_refused", cause=str(error), **fields)
                undeliverable.append(delivery)
            case TemporarySendError():
                logger.warning("delivery_deferred", cause=str(error), **fields)
                await schedule_retry(context, delivery, error.retry_after)
            case _:
                logger.error("delivery_failed", exc_info=error, **fields)
                await schedule_retry(context, delivery, timedelta())
    await delete_deliveries(context, completed)
    await fall_back_or_delete(context, undeliverable)


async def _send_emails(runtime: Runtime, deliveries: Sequence[Delivery]) -> list[SendError]:
    sends = (_send_email(runtime, delivery) for delivery in deliveries)
    return await asyncio.gather(*sends, return_exceptions=True)


async def _send_email(runtime: Runtime, delivery: Delivery) -> None:
    # Composing a code email stores the code's hash, which must be committed before it is read.
    async with open_transaction(runtime) as context:
        email = await compose_email(context, delivery)
    if email:
        await runtime.gateways.mail.send(email)


async def _send_pushes(runtime: Runtime, deliveries: Sequence[Delivery]) -> list[SendError]:
    async with open_transaction(runtime) as context:
        recipients = await resolve_recipients(context, [delivery.id for delivery in deliveries])
        tokens = await load_device_tokens(context, list(recipients))
        pushes = await compose_pushes(
            context, [delivery for delivery in deliveries if tokens.get(delivery.id)]
        )

    async def send_push(delivery: Delivery) -> None:
        if delivery.id in recipients and not tokens[delivery.id]:
            raise NoDeviceError
        if delivery.id in pushes:
            await _send_to_devices(runtime, tokens[delivery.id], pushes[delivery.id])

    return await asyncio.gather(*map(send_push, deliveries), return_exceptions=True)


async def _send_to_devices(runtime: Runtime, tokens: list[DeviceToken], push: Push) -> None:
    """Fail only if every device does, because a retry would repeat `push` on the others."""
    outcomes = await asyncio.gather(
        *(_send_to_device(runtime, token, push) for token in tokens), return_exceptions=True
    )
    errors = [outcome for outcome in outcomes if outcome is not None]
    if len(errors) == len(tokens):
        retryable_errors = [error for error in errors if not isinstance(error, PermanentSendError)]
        raise (retryable_errors or errors)[0]


async def _send_to_device(runtime: Runtime, token: DeviceToken, push: Push) -> None:
    try:
        async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
            await runtime.gateways.push.send(token, push)
    except TimeoutError as error:
        raise TemporarySendError(f"push timed out after {PUSH_TIMEOUT_SECONDS} seconds") from error
    except InvalidDeviceTokenError:
        async with open_transaction(runtime) as context:
            await delete_device_token(context, token)
        raise
