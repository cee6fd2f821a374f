import asyncio

import pytest

from tests.support.roster import get_roster, remove_member


async def list_roles(club, caller):
    return sorted(member["role"] for member in (await get_roster(club, caller))["items"])


async def test_roster_is_sorted_ignoring_case_and_accents(club):
    await club.add_players(["Fay", "Émile", "ben"])

    roster = await get_roster(club)

    names = [member["displayName"] for member in roster["items"]]
    assert names == ["ben", "Émile", "Fay", "Zoe Captain"]


async def test_captain_sees_emails(club):
    player = await club.add_player("Ana")

    roster = await get_roster(club)

    assert roster["items"][0]["email"] == player.email


async def test_player_sees_no_emails(club):
    player = await club.add_player()

    roster = await get_roster(club, player)

    assert [member["email"] for member in roster["items"]] == [None, None]


async def test_update_member_keeps_omitted_fields(club):
    player = await club.add_player(is_sub=True, ranking_points=40)

    member = await club.captain.patch(f"/members/{player.member_id}", {"role": "captain"})

    assert (member["role"], member["isSub"], member["rankingPoints"]) == ("captain", True, 40)


async def test_ranking_points_can_be_reset_to_zero(club):
    player = await club.add_player("Ana", ranking_points=40)

    await club.captain.patch(f"/members/{player.member_id}", {"rankingPoints": 0})

    assert (await get_roster(club))["items"][0]["rankingPoints"] == 0


async def test_negative_ranking_points_are_reported_at_their_field(club):
    path = f"/members/{club.captain.member_id}"

    error = await club.captain.patch(path, {"rankingPoints": -1}, expected_status=422)

    assert error["fields"] == {"rankingPoints": "Enter 0 or more."}


async def test_member_flagged_as_sub_is_dropped_from_standings(club):
    player = await club.add_player()
    event = await club.create_event()

    await club.captain.patch(f"/members/{player.member_id}", {"isSub": True})

    assert [row["memberId"] for row in await club.get_standings(event)] == [club.captain.member_id]


async def test_player_cannot_promote_themselves(club):
    player = await club.add_player()
    path = f"/members/{player.member_id}"

    error = await player.patch(path, {"role": "captain"}, expected_status=403)

    assert error["code"] == "captain_required"


async def test_player_cannot_remove_another_member(club):
    player, other_player = await club.add_players("AB")

    error = await player.delete(f"/members/{other_player.member_id}", expected_status=403)

    assert error["code"] == "captain_required"


async def test_removed_member_cannot_be_promoted(club):
    player = await club.add_player("Ana")
    await remove_member(club, player)
    path = f"/members/{player.member_id}"

    error = await club.captain.patch(path, {"role": "captain"}, expected_status=404)

    assert error["message"] == "Ana is no longer in this group."


parametrize_demotion_and_removal = pytest.mark.parametrize(
    ("method", "body"), [("PATCH", {"role": "player"}), ("DELETE", None)]
)


@parametrize_demotion_and_removal
async def test_last_captain_cannot_step_down_or_leave(club, method, body):
    path = f"/members/{club.captain.member_id}"

    error = await club.captain.request_json(method, path, body, expected_status=409)

    assert error["message"] == "A group needs a captain. Make someone else a captain first."


@parametrize_demotion_and_removal
async def test_one_captain_remains_when_both_resign_at_once(club, method, body):
    player = await club.add_player()
    captains = [club.captain, await club.add_player(role="captain")]

    responses = await asyncio.gather(
        *(user.send_request(method, f"/members/{user.member_id}", body) for user in captains)
    )

    assert [response.status_code for response in responses].count(409) == 1
    assert (await list_roles(club, player)).count("captain") == 1


@parametrize_demotion_and_removal
async def test_one_captain_remains_when_both_act_on_each_other_at_once(club, method, body):
    player = await club.add_player()
    first, second = club.captain, await club.add_player(role="captain")

    responses = await asyncio.gather(
        first.send_request(method, f"/members/{second.member_id}", body),
        second.send_request(method, f"/members/{first.member_id}", body),
    )

    assert [response.status_code for response in responses].count(403) == 1
    assert (await list_roles(club, player)).count("captain") == 1
