"""Previewing a roster against a group, and importing the players that the captain confirms."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta

from upcourt.domain.names import normalize_name
from upcourt.models.groups import Membership
from upcourt.schemas.roster_import import (
    ImportedPlayer,
    ImportPreview,
    ImportPreviewItem,
    ImportResponse,
    ImportStatus,
)
from upcourt.services.context import Context
from upcourt.services.groups.additions import NewMember, add_members
from upcourt.services.groups.members import load_active_members, load_member_emails
from upcourt.services.groups.sent_invitations import load_invitations
from upcourt.services.locks import lock_group
from upcourt.services.rate_limits import RateLimit, consume_attempts
from upcourt.services.roster_import.preview_items import build_preview_items

IMPORT_PREVIEWS_LIMIT = RateLimit(
    name="import_previews",
    max_attempts=60,
    window=timedelta(hours=1),
    message="You can preview 60 lists an hour. Please try again later.",
)
# Parsing is CPU-bound, so each further thread would take a share of the GIL from the event loop.
PARSING_EXECUTOR = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class KnownPlayers:
    """The members and pending invitees of a group."""

    statuses_by_email: dict[str, ImportStatus]
    statuses_by_name: dict[str, ImportStatus]

    def find_status(self, player: ImportPreviewItem | ImportedPlayer) -> ImportStatus | None:
        """Match `player` by email, or by name if they have no email."""
        if player.email:
            return self.statuses_by_email.get(player.email)
        return self.statuses_by_name.get(normalize_name(player.display_name or ""))


async def preview_import(
    context: Context, captain: Membership, source: bytes | str
) -> ImportPreview:
    await consume_attempts(context, IMPORT_PREVIEWS_LIMIT, str(captain.user_id))
    loop = asyncio.get_running_loop()
    items = await loop.run_in_executor(PARSING_EXECUTOR, build_preview_items, source)
    known_players = await _load_known_players(context, captain.group_id)
    for item in items:
        if item.status is not ImportStatus.UNREADABLE:
            item.status = known_players.find_status(item) or item.status
    return ImportPreview(items=items)


async def import_members(
    context: Context, captain: Membership, players: list[ImportedPlayer]
) -> ImportResponse:
    """Skips members and pending invitees, so a repeated request adds nobody."""
    await lock_group(context, captain.group_id)
    known_players = await _load_known_players(context, captain.group_id)
    new_members = [
        NewMember(player.display_name, player.email)
        for player in players
        if known_players.find_status(player) is None
    ]
    return ImportResponse.model_validate(await add_members(context, captain, new_members))


async def _load_known_players(context: Context, group_id: int) -> KnownPlayers:
    known_players = KnownPlayers(statuses_by_email={}, statuses_by_name={})
    for invitation in await load_invitations(context, group_id):
        known_players.statuses_by_email[invitation.email] = ImportStatus.ALREADY_INVITED
        if name := invitation.display_name:
            known_players.statuses_by_name[normalize_name(name)] = ImportStatus.ALREADY_INVITED
    for email in await load_member_emails(context, group_id):
        known_players.statuses_by_email[email] = ImportStatus.ALREADY_MEMBER
    for member in await load_active_members(context, group_id):
        name = member.display_name
        known_players.statuses_by_name[normalize_name(name)] = ImportStatus.ALREADY_MEMBER
    return known_players
