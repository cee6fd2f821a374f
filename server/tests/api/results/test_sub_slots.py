import pytest

from tests.support.results import publish_match


@pytest.fixture
async def match(club):
    return await publish_match(club, has_sub=True)


def build_slot_path(match, display_name):
    return f"/assignments/{match.court['id']}/slots/{match.players[display_name].member_id}"


async def test_sub_is_not_in_standings_by_default(club, match):
    await club.record_result(match.court)

    assert await match.get_standing("D") is None


async def test_uncounted_match_is_in_record_of_sub(club, match):
    sub = match.players["D"]
    await club.record_result(match.court)

    record = await sub.get(f"/members/{sub.member_id}/record")

    assert record["totals"]["won"] == 1


async def test_slot_marked_before_approval_counts(club, match):
    await club.captain.patch(build_slot_path(match, "D"), {"countsInStandings": True})

    await club.record_result(match.court)

    assert (await match.get_standing("D"))["points"] == 2


async def test_slot_marked_after_approval_counts(club, match):
    await club.record_result(match.court)

    await club.captain.patch(build_slot_path(match, "D"), {"countsInStandings": True})

    assert (await match.get_standing("D"))["points"] == 2


async def test_unmarking_slot_removes_sub_from_standings(club, match):
    await club.captain.patch(build_slot_path(match, "D"), {"countsInStandings": True})
    await club.record_result(match.court)

    await club.captain.patch(build_slot_path(match, "D"), {"countsInStandings": False})

    assert await match.get_standing("D") is None


async def test_slot_of_regular_always_counts(club, match):
    path = build_slot_path(match, "A")

    error = await club.captain.patch(path, {"countsInStandings": False}, expected_status=409)

    assert error["code"] == "not_a_sub_slot"


async def test_sub_cannot_mark_own_slot(match):
    path = build_slot_path(match, "D")

    error = await match.players["D"].patch(path, {"countsInStandings": True}, expected_status=403)

    assert error["code"] == "captain_required"


async def test_clearing_roster_flag_does_not_count_earlier_match(club, match):
    await club.record_result(match.court)

    await club.captain.patch(f"/members/{match.players['D'].member_id}", {"isSub": False})

    assert (await match.get_standing("D"))["played"] == 0
