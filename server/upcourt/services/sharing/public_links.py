"""Turns the public page of a series on and off."""

import secrets

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from upcourt.models.series import Series
from upcourt.models.sharing import PublicLink
from upcourt.schemas.sharing import PublicLinkResponse
from upcourt.services.context import Context

PAGE_PATH = "/league/{token}"
TOKEN_BYTE_COUNT = 16


async def get_public_link(context: Context, series: Series) -> PublicLinkResponse:
    token = await context.db.scalar(
        select(PublicLink.token).where(PublicLink.series_id == series.id)
    )
    url = context.settings.build_public_url(PAGE_PATH.format(token=token)) if token else None
    return PublicLinkResponse(series_name=series.name, url=url)


async def enable_public_link(context: Context, series: Series) -> PublicLinkResponse:
    """Keep an existing token, which another captain may have shared already."""
    await context.db.execute(
        insert(PublicLink)
        # Hexadecimal, because messengers cut a trailing "-" or "_" off a link.
        .values(series_id=series.id, token=secrets.token_hex(TOKEN_BYTE_COUNT))
        .on_duplicate_key_update(token=PublicLink.token)
    )
    context.mark_group_changed(series.group_id)
    return await get_public_link(context, series)


async def revoke_public_link(context: Context, series: Series) -> None:
    await context.db.execute(delete(PublicLink).where(PublicLink.series_id == series.id))
    context.mark_group_changed(series.group_id)
