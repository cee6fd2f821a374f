"""The devices that receive a user's pushes."""

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from upcourt.gateways.push import DeviceToken
from upcourt.models.accounts import AuthToken
from upcourt.models.groups import Membership
from upcourt.models.notifications import Delivery, Device
from upcourt.schemas.notifications import DeviceRequest, DeviceResponse
from upcourt.services.accounts.tokens import Caller
from upcourt.services.context import Context

DEVICE_TOKENS_QUERY = (
    select(Delivery.id, Device.platform, Device.token)
    .join_from(Delivery, Membership, Membership.id == Delivery.member_id)
    .join(AuthToken, AuthToken.user_id == Membership.user_id)
    .join(Device)
    .where(Delivery.id.in_(bindparam("delivery_ids")))
)


async def register_device(
    context: Context, caller: Caller, request: DeviceRequest
) -> DeviceResponse:
    """Replace the device of the caller's sign-in, taking the token from any previous owner."""
    await unregister_device(context, caller)
    token = DeviceToken(request.platform, request.token)
    is_accepted = context.runtime.gateways.push.register(token)
    if is_accepted:
        values = {"auth_token_id": caller.token_id, "platform": token.platform}
        await context.db.execute(
            insert(Device).values(token=token.value, **values).on_duplicate_key_update(values)
        )
    return DeviceResponse(is_push_available=is_accepted)


async def unregister_device(context: Context, caller: Caller) -> None:
    await context.db.execute(delete(Device).where(Device.auth_token_id == caller.token_id))


async def load_device_tokens(
    context: Context, delivery_ids: list[int]
) -> dict[int, list[DeviceToken]]:
    """Map each of `delivery_ids` to the devices of its recipient."""
    rows = await context.db.execute(DEVICE_TOKENS_QUERY, {"delivery_ids": delivery_ids})
    tokens: dict[int, list[DeviceToken]] = {delivery_id: [] for delivery_id in delivery_ids}
    for delivery_id, platform, value in rows:
        tokens[delivery_id].append(DeviceToken(platform, value))
    return tokens


async def delete_device_token(context: Context, token: DeviceToken) -> None:
    await context.db.execute(delete(Device).where(Device.token == token.value))
