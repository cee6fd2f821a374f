"""The devices that receive a user's pushes."""

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from upcourt.gateways.push import DeviceToken
from upcourt.models.accounts import AuthToken
from upcourt.models.notifications import Device
from upcourt.schemas.notifications import DeviceRequest, DeviceResponse
from upcourt.services.accounts.tokens import Caller
from upcourt.services.context import Context

DEVICE_TOKENS_QUERY = (
    select(Device.platform, Device.token)
    .join(AuthToken)
    .where(AuthToken.user_id == bindparam("user_id"))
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


async def load_device_tokens(context: Context, user_id: int) -> list[DeviceToken]:
    rows = await context.db.execute(DEVICE_TOKENS_QUERY, {"user_id": user_id})
    return [DeviceToken(platform, value) for platform, value in rows]


async def delete_device_token(context: Context, token: DeviceToken) -> None:
    await context.db.execute(delete(Device).where(Device.token == token.value))
