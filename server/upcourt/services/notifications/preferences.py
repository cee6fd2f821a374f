"""The toggles of a user's notification settings."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from upcourt.models.accounts import User
from upcourt.models.notifications import MutedCategory
from upcourt.schemas.notifications import NotificationSettingName, NotificationSettings
from upcourt.services.context import Context
from upcourt.services.notifications.subscriptions import (
    hash_address,
    is_subscribed,
    set_subscription,
)


async def get_settings(context: Context, user_id: int) -> NotificationSettings:
    disabled_names: list[NotificationSettingName] = list(
        await context.db.scalars(select(MutedCategory.category).filter_by(user_id=user_id))
    )
    if not await is_subscribed(context, await _load_address_hash(context, user_id)):
        disabled_names.append("email")
    return NotificationSettings(disabled_names=disabled_names)


async def update_setting(
    context: Context, user_id: int, name: NotificationSettingName, *, is_enabled: bool
) -> None:
    if name == "email":
        address_hash = await _load_address_hash(context, user_id)
        await set_subscription(context, address_hash, is_enabled=is_enabled)
    elif is_enabled:
        await context.db.execute(delete(MutedCategory).filter_by(user_id=user_id, category=name))
    else:
        await context.db.execute(
            insert(MutedCategory)
            .values(user_id=user_id, category=name)
            .on_duplicate_key_update(category=name)
        )


async def _load_address_hash(context: Context, user_id: int) -> str:
    user = await context.db.get_one(User, user_id)
    return hash_address(context.settings, user.email)
