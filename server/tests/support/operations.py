"""The operations of openapi.json, and one row for each id that their paths take."""

import json
from dataclasses import dataclass
from pathlib import Path

from tests.support.chat import get_group_thread, list_reports, report_message, send_message
from tests.support.results import publish_match
from tests.support.roster import get_roster, invite_emails

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path_template: str


OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path_template)
    for path_template, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


@dataclass(frozen=True)
class Resources:
    path_values: dict[str, int | str]
    court: dict


async def create_resources(club):
    match = await publish_match(club)
    result = await club.submit_result(match.court)
    sender = match.players["A"]
    thread = await get_group_thread(club)
    message = await send_message(sender, thread)
    await report_message(match.players["B"], message)
    [report] = await list_reports(club)
    await invite_emails(club, ["invitee@example.com"])
    [invitation] = (await get_roster(club))["invitations"]
    path_values = {
        "assignment_id": match.court["id"],
        "event_id": match.event["id"],
        "group_id": club.group_id,
        "invitation_id": invitation["id"],
        "member_id": sender.member_id,
        "message_id": message["id"],
        "name": "email",
        "report_id": report["id"],
        "result_id": result["id"],
        "series_id": match.event["seriesId"],
        "thread_id": thread["id"],
        "user_id": sender.user_id,
        "venue_id": club.venue_id,
    }
    return Resources(path_values, match.court)
