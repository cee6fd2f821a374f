"""Sends queued deliveries. No transaction is open while a gateway is called."""

import asyncio
from datetime import timedelta

import structlog

from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.gateways.push import DeviceToken, Push
from upcourt.models.notifications import Delivery, DeliveryQueue
from upcourt.services.context import open_transaction
from upcourt.services.notifications.attempts import (
    delete_delivery,
    fall_back_or_delete,
    lease_next_delivery,
    schedule_retry,
)
from upcourt.services.notifications.devices import delete_device_token, load_device_tokens
from upcourt.services.notifications.emails import compose_email
from upcourt.services.notifications.pushes import compose_push
from upcourt.services.notifications.recipients import resolve_recipient
from upcourt.services.runtime import Runtime

logger = structlog.get_logger()


class NoDeviceError(Exception):
    """The recipient of a push has no registered device."""


async def send_due_deliveries(runtime: Runtime) -> None:
    """Attempt every due delivery, one at a time."""
    # Pushes precede emails, which they can fall back to.
    for queue in (DeliveryQueue.CODE_EMAIL, DeliveryQueue.PUSH, DeliveryQueue.EMAIL):
        while await attempt_next_delivery(runtime, queue):
            pass


async def attempt_next_delivery(runtime: Runtime, queue: DeliveryQueue) -> bool:
    """Return False if `queue` has no due delivery."""
    delivery = await lease_next_delivery(runtime, queue)
    if delivery is None:
        return False
    log = logger.bind(delivery_id=delivery.id, kind=delivery.kind.value, queue=queue.value)
    send_delivery = _send_push if queue is DeliveryQueue.PUSH else _send_email
    try:
        await send_delivery(runtime, delivery)
    except NoDeviceError:
        await fall_back_or_delete(runtime, delivery)
    except PermanentSendError as error:
        log.warning("delivery_refused", cause=str(error))
        await fall_back_or_delete(runtime, delivery)
    except TemporarySendError as error:
        log.warning("delivery_deferred", cause=str(error))
        await schedule_retry(runtime, delivery, error.retry_after)
    except Exception:
        log.exception("delivery_failed")
        await schedule_retry(runtime, delivery, timedelta())
    else:
        await delete_delivery(runtime, delivery)
    return True


async def _send_email(runtime: Runtime, delivery: Delivery) -> None:
    # Composing a code email stores the code's hash, which must be committed before it is read.
    async with open_transaction(runtime) as context:
        email = await compose_email(context, delivery)
    if email:
        await runtime.gateways.mail.send(email)


async def _send_push(runtime: Runtime, delivery: Delivery) -> None:
    async with open_transaction(runtime) as context:
        recipient = await resolve_recipient(context, delivery)
        if recipient is None:
            return
        if recipient.user_id is None:
            raise NoDeviceError
        tokens = await load_device_tokens(context, recipient.user_id)
        if not tokens:
            raise NoDeviceError
        push = await compose_push(context, delivery, recipient.user_id)
    if push:
        await _send_to_devices(runtime, tokens, push)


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
        await runtime.gateways.push.send(token, push)
    except InvalidDeviceTokenError:
        async with open_transaction(runtime) as context:
            await delete_device_token(context, token)
        raise
