import asyncio

import pytest

from tests.support.club import build_result_body
from tests.support.notifications import list_notified_member_ids
from tests.support.results import build_correction_body
from tests.support.rsvps import get_event
from tests.support.schedule_changes import cancel_event
from upcourt.models.notifications import NotificationKind

REJECTION = {"reason": "It was 6–2"}
TOTAL_NAMES = ["won", "lost", "setsWon", "setsLost", "gamesWon", "gamesLost", "winPercentage"]


async def test_approval_adds_score_to_standings(club, match):
    await club.record_result(match.court, "6-3 6-4")

    standing = await match.get_standing("A")
    assert [standing[name] for name in TOTAL_NAMES] == [1, 0, 2, 0, 12, 7, 100.0]


async def test_match_tiebreak_counts_as_one_set_and_one_game(club, match):
    body = build_result_body(match.court, "6-4 3-6 1-0", tiebreak={"a": 10, "b": 8})
    result = await club.captain.post("/results", body)

    await club.approve_result(result)

    standing = await match.get_standing("A")
    assert [standing[name] for name in TOTAL_NAMES] == [1, 0, 2, 1, 10, 10, 100.0]


async def test_repeated_approval_notifies_each_player_once(club, match):
    result = await club.submit_result(match.court)

    await asyncio.gather(*(club.approve_result(result) for _ in range(2)))

    notified_ids = await list_notified_member_ids(club, NotificationKind.RESULT_APPROVED)
    assert notified_ids == [player.member_id for player in match.players.values()]


@pytest.mark.parametrize(
    ("action", "body"),
    [("approve", None), ("reject", REJECTION), ("correct", build_correction_body("6-0"))],
)
async def test_player_cannot_decide_result(club, match, action, body):
    player = match.players["A"]
    result = await club.submit_result(match.court, submitter=player)

    error = await player.post(f"/results/{result['id']}/{action}", body, expected_status=403)

    assert error["code"] == "captain_required"


@pytest.mark.parametrize(("action", "body"), [("approve", None), ("reject", REJECTION)])
async def test_replaced_result_cannot_be_decided(club, match, action, body):
    result = await club.submit_result(match.court, "6-3", match.players["A"])
    await club.submit_result(match.court, "6-0", match.players["A"])

    error = await club.captain.post(f"/results/{result['id']}/{action}", body, expected_status=409)

    assert error["code"] == "result_decided"


async def test_rejection_stores_reason(club, match):
    result = await club.submit_result(match.court)

    await club.reject_result(result, "It was 6–2")

    stored = await match.get_stored_result()
    assert (stored["state"], stored["rejectReason"]) == ("rejected", "It was 6–2")


async def test_repeated_rejection_notifies_each_player_once(club, match):
    result = await club.submit_result(match.court)

    for _ in range(2):
        await club.captain.post(f"/results/{result['id']}/reject", REJECTION)

    notified_ids = await list_notified_member_ids(club, NotificationKind.RESULT_REJECTED)
    assert notified_ids == [player.member_id for player in match.players.values()]


async def test_rejection_requires_reason(club, match):
    path = f"/results/{(await club.submit_result(match.court))['id']}/reject"

    error = await club.captain.post(path, {"reason": "  "}, expected_status=422)

    assert error["fields"] == {"reason": "Fill this in."}


async def test_approved_result_cannot_be_rejected(club, match):
    path = f"/results/{(await club.record_result(match.court))['id']}/reject"

    error = await club.captain.post(path, REJECTION, expected_status=409)

    assert error["code"] == "result_decided"


async def test_result_of_cancelled_event_cannot_be_approved(club, match):
    result = await club.submit_result(match.court)
    await cancel_event(club, match.event)

    error = await club.captain.post(f"/results/{result['id']}/approve", expected_status=409)

    assert error["code"] == "result_decided"


async def test_event_is_played_once_its_only_court_is_approved(club):
    event = await club.create_event(courts=1)
    [court] = await club.publish_courts(event, await club.add_players("ABCD"))

    await club.record_result(court)

    detail = await get_event(club.captain, event)
    assert detail["state"] == "played"
