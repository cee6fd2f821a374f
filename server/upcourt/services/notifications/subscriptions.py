"""Unsubscribing from email. The key is a hash of the address, so that it needs no account."""

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from upcourt.models.notifications import UnsubscribedAddress
from upcourt.services.context import Context
from upcourt.services.hashing import compute_keyed_hash
from upcourt.services.notifications.link_tokens import read_payload, sign_payload
from upcourt.settings import Settings

TOKEN_PURPOSE = "unsubscribe"


def hash_address(settings: Settings, email_address: str) -> str:
    return compute_keyed_hash(settings, f"address:{email_address}")


def build_unsubscribe_url(settings: Settings, email_address: str) -> str:
    token = sign_payload(settings, TOKEN_PURPOSE, hash_address(settings, email_address))
    return settings.build_public_url(f"/unsubscribe/{token}")


def read_address_hash(settings: Settings, token: str) -> str:
    return read_payload(settings, TOKEN_PURPOSE, token)


async def is_subscribed(context: Context, address_hash: str) -> bool:
    return await context.db.get(UnsubscribedAddress, address_hash) is None


async def set_subscription(context: Context, address_hash: str, *, is_enabled: bool) -> None:
    if is_enabled:
        await context.db.execute(delete(UnsubscribedAddress).filter_by(address_hash=address_hash))
    else:
        values = {"address_hash": address_hash}
        await context.db.execute(
            insert(UnsubscribedAddress).values(values).on_duplicate_key_update(values)
        )
