from tests.support.notifications import list_notified_member_ids
from tests.support.results import build_correction_body
from upcourt.models.notifications import NotificationKind


async def correct_result(club, result, score, expected_status=200):
    path = f"/results/{result['id']}/correct"
    body = build_correction_body(score)
    return await club.captain.post(path, body, expected_status=expected_status)


async def test_correction_swaps_points_and_leaves_played_at_one(club, match):
    result = await club.record_result(match.court, "6-3")

    await correct_result(club, result, "3-6")

    standings = [await match.get_standing("A"), await match.get_standing("B")]
    assert [(row["played"], row["points"]) for row in standings] == [(1, 0), (1, 2)]


async def test_correction_of_pending_result_is_approved(club, match):
    result = await club.submit_result(match.court, "6-3", match.players["A"])

    await correct_result(club, result, "6-4")

    assert (await match.get_standing("A"))["gamesLost"] == 4


async def test_correction_with_same_score_keeps_result(club, match):
    result = await club.record_result(match.court, "6-3")

    assert await correct_result(club, result, "6-3") == result


async def test_retried_correction_returns_first_reply(club, match):
    path = f"/results/{(await club.record_result(match.court, '6-3'))['id']}/correct"
    body = build_correction_body("3-6")
    first_reply = await club.captain.post(path, body)

    assert await club.captain.post(path, body) == first_reply


async def test_outdated_correction_is_refused(club, match):
    result = await club.record_result(match.court, "6-3")
    await correct_result(club, result, "3-6")

    error = await correct_result(club, result, "6-0", expected_status=409)

    assert error["code"] == "result_replaced"


async def test_invalid_correction_keeps_approved_result(club, match):
    result = await club.record_result(match.court, "6-3")

    await correct_result(club, result, "6-6", expected_status=422)

    assert await match.get_stored_result() == result


async def test_correction_notifies_players(club, match):
    await correct_result(club, await club.record_result(match.court, "6-3"), "3-6")

    notified_ids = await list_notified_member_ids(club, NotificationKind.RESULT_CORRECTED)
    assert notified_ids == [player.member_id for player in match.players.values()]
