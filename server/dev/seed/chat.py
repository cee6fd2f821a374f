"""A group conversation, two direct threads and an open report."""

from datetime import timedelta

from dev.seed.season import SeasonSimulator
from upcourt.models.chat import Thread
from upcourt.models.groups import Membership
from upcourt.schemas.chat import MessageResponse, SendMessageRequest
from upcourt.services.chat.messages import send_message
from upcourt.services.chat.reporting import report_member
from upcourt.services.chat.threads import get_or_create_thread, mark_thread_read

# The age in minutes, the sender's first name and the text.
Script = list[tuple[int, str, str]]

GROUP_SCRIPT: Script = [
    (2900, "Ana", "This week’s ladder results are approved. Have a look at your new court!"),
    (2885, "Jonas", "Back on court 2. I blame the wind 🌬️"),
    (1510, "Marco", "Great match! That last game went on forever."),
    (1509, "Marco", "Rematch next week?"),
    (1490, "Ana", "Court 1, here we come"),
    (130, "Mei", "Did anyone pick up a blue racket cover?"),
    (118, "Hugo", "It’s at reception. Who’s bringing balls next time?"),
    (45, "Tom", "Rackets at half price, today only: https://example.com/rackets"),
]
CAPTAIN_SCRIPTS: dict[str, Script] = {
    "Lucía": [(1600, "Lucía", "Can a friend join as a sub?"), (1580, "Ana", "Of course!")],
    "Jonas": [(200, "Ana", "Do you need a lift to the club?"), (25, "Jonas", "Yes please 🙏")],
}


async def seed_conversations(season: SeasonSimulator) -> None:
    context, captain = season.context, season.captain
    # Messages from before a member joined do not count as unread.
    for member in season.members.values():
        member.joined_at -= timedelta(weeks=5)

    group_thread = await get_or_create_thread(context, captain.group_id)
    advert = (await _send_script(season, group_thread, GROUP_SCRIPT))[-1]
    reporter = _find_member(season, "Priya")
    await report_member(context, reporter, advert.sender.id, "Spam", message_id=advert.id)

    for first_name, script in CAPTAIN_SCRIPTS.items():
        member_ids = [captain.id, _find_member(season, first_name).id]
        thread = await get_or_create_thread(context, captain.group_id, member_ids)
        await _send_script(season, thread, script)


async def _send_script(
    season: SeasonSimulator, thread: Thread, script: Script
) -> list[MessageResponse]:
    messages = []
    for age_minutes, first_name, text in script:
        sender = _find_member(season, first_name)
        request = SendMessageRequest(client_id=f"demo-{age_minutes}", text=text)
        season.clock.advance_time(timedelta(minutes=-age_minutes))
        messages.append(await send_message(season.context, thread, sender, request))
        season.clock.advance_time(timedelta(minutes=age_minutes))
        await mark_thread_read(season.context, thread, sender, thread.last_sequence)
    return messages


def _find_member(season: SeasonSimulator, first_name: str) -> Membership:
    members = season.members.values()
    return next(member for member in members if member.display_name.startswith(f"{first_name} "))
