from tests.support.courts import get_draft, propose_draft
from tests.support.roster import create_invitation, get_roster, remove_member
from tests.support.rsvps import get_rsvp, parse_start_time


async def test_removed_member_loses_access_at_once(club):
    player = await club.add_player()
    await remove_member(club, player)

    error = await player.get(f"/groups/{club.group_id}/members", expected_status=403)

    assert error == {"code": "membership_removed", "message": "You are no longer in this group"}


async def test_group_list_replaces_group_with_removal_notice(club):
    player = await club.add_player()
    await remove_member(club, player)

    groups = await player.get("/groups")

    assert groups["items"] == []
    assert groups["removalNotices"] == [{"groupId": club.group_id, "groupName": "Riverside Padel"}]


async def test_dismissed_removal_notice_is_not_listed_again(club):
    player = await club.add_player()
    await remove_member(club, player)

    await player.delete(f"/me/removal-notices/{club.group_id}")

    assert (await player.get("/groups"))["removalNotices"] == []


async def test_member_who_left_gets_no_removal_notice(club):
    player = await club.add_player()

    await player.delete(f"/members/{player.member_id}")

    assert (await player.get("/groups"))["removalNotices"] == []


async def test_captain_who_left_rejoins_with_code_as_player(club):
    captain = await club.add_player(role="captain")
    await captain.delete(f"/members/{captain.member_id}")

    group = await captain.post("/groups/join", {"code": club.invite_code})

    assert (group["myMemberId"], group["myRole"]) == (captain.member_id, "player")


async def test_removed_member_cannot_rejoin_with_code(club):
    player = await club.add_player()
    await remove_member(club, player)

    error = await player.post("/groups/join", {"code": club.invite_code}, expected_status=403)

    assert error["code"] == "membership_removed"


async def test_removed_member_rejoins_with_code_once_invited(club):
    player = await club.add_player()
    await remove_member(club, player)
    await create_invitation(club, player.email)

    group = await player.post("/groups/join", {"code": club.invite_code})

    assert group["myMemberId"] == player.member_id


async def test_removed_member_cannot_rejoin_after_invitation_is_revoked(club):
    player = await club.add_player()
    await remove_member(club, player)
    await club.captain.delete(await create_invitation(club, player.email))

    error = await player.post("/groups/join", {"code": club.invite_code}, expected_status=403)

    assert error["code"] == "membership_removed"


async def test_readmitted_member_has_their_results_back(club):
    players = await club.add_players("AB")
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, players)
    await club.record_result(court)
    await remove_member(club, players[0])

    group = await players[0].post(f"{await create_invitation(club, players[0].email)}/accept")

    leader = (await club.get_standings(event))[0]
    assert (leader["memberId"], leader["won"]) == (group["myMemberId"], 1)


async def test_removal_gives_published_slot_to_first_on_waitlist(club):
    first, second, waitlisted = await club.add_players("ABC")
    event = await club.create_event(playType="singles")
    await club.publish_courts(event, [first, second, waitlisted])

    await remove_member(club, first)

    [court] = (await get_draft(club, event))["courts"]
    assert (court["sideA"], court["sideB"]) == ([waitlisted.member_id], [second.member_id])


async def test_removal_keeps_slot_of_started_event(club, fakes):
    players = await club.add_players("AB")
    event = await club.create_event(playType="singles")
    await club.publish_courts(event, players)
    fakes.clock.set_current_time(parse_start_time(event))

    await remove_member(club, players[0])

    [court] = (await get_draft(club, event))["courts"]
    assert court["sideA"] == [players[0].member_id]


async def test_removal_keeps_slot_with_pending_result(club):
    players = await club.add_players("AB")
    event = await club.create_event(playType="singles")
    await club.submit_result((await club.publish_courts(event, players))[0])

    await remove_member(club, players[0])

    [court] = (await get_draft(club, event))["courts"]
    assert court["sideA"] == [players[0].member_id]


async def test_removal_opens_slot_in_draft(club):
    players = await club.add_players("AB")
    event = await club.create_event(playType="singles")
    await club.answer_event(event, players)
    await propose_draft(club, event)

    await remove_member(club, players[0])

    [court] = (await get_draft(club, event))["courts"]
    assert (court["sideA"], court["sideB"]) == ([], [players[1].member_id])


async def test_leaving_deletes_future_rsvps(club):
    player = await club.add_player()
    event = await club.create_event()
    await club.answer_event(event, [player])
    await player.delete(f"/members/{player.member_id}")

    await player.post("/groups/join", {"code": club.invite_code})

    assert (await get_rsvp(player, event))["answer"] == "none"


async def test_removed_member_without_matches_is_dropped_from_standings(club):
    player = await club.add_player()
    event = await club.create_event()

    await remove_member(club, player)

    assert [row["memberId"] for row in await club.get_standings(event)] == [club.captain.member_id]


async def test_removed_member_is_dropped_from_roster(club):
    await remove_member(club, await club.add_player())

    roster = await get_roster(club)

    assert [member["id"] for member in roster["items"]] == [club.captain.member_id]
