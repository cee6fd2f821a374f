import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import find_tables_containing
from tests.support.chat import get_group_thread, get_page, send_message
from tests.support.roster import invite_emails, remove_member
from tests.support.rsvps import get_event, get_rsvp


async def list_roles(*users):
    return [(await user.get("/groups"))["items"][0]["myRole"] for user in users]


@pytest.fixture
async def players(club):
    return await club.add_players(["Ana Ruiz", "Ben Carter"])


@pytest.fixture
async def event_of_deleted_players(club, players):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, players)
    result = await club.submit_result(court, "6-2", submitter=players[0])
    await club.approve_result(result)
    for player in players:
        await send_message(player, await get_group_thread(club), "Thanks")
        await player.delete("/me")
    return event


async def test_match_of_deleted_players_reads_former_member_6_2(club, event_of_deleted_players):
    [court] = (await get_event(club.captain, event_of_deleted_players))["courts"]

    assert [player["displayName"] for player in court["players"]] == ["Former member"] * 2
    assert court["result"]["sets"] == [{"a": 6, "b": 2}]


async def test_two_former_members_stay_two_standings_rows(club, event_of_deleted_players):
    standings = await club.get_standings(event_of_deleted_players)

    assert [row["gamesWon"] for row in standings if row["displayName"] == "Former member"] == [6, 2]


@pytest.mark.usefixtures("event_of_deleted_players")
async def test_no_table_keeps_email_or_name_of_deleted_players(api, players):
    for text in ["Ana Ruiz", "Ben Carter", players[0].email, players[1].email]:
        assert await find_tables_containing(api, text) == []
    assert "membership" in await find_tables_containing(api, "Zoe Captain")


async def test_deletion_anonymizes_ended_membership(api, club):
    player = await club.add_player("Ana Ruiz")
    await remove_member(club, player)

    await player.delete("/me")

    assert await find_tables_containing(api, "Ana Ruiz") == []


async def test_deletion_revokes_tokens(api):
    user = await api.create_user()

    await user.delete("/me")

    await user.get("/me", expected_status=401)


async def test_deletion_removes_pending_invitation_to_its_address(api, club):
    user = await api.create_user()
    await invite_emails(club, [user.email])

    await user.delete("/me")

    assert await find_tables_containing(api, user.email) == []


async def test_deletion_of_unconfirmed_account_keeps_invitation_to_its_address(api, club):
    await invite_emails(club, ["ana@example.com"])
    user = await api.sign_up("ana@example.com")

    await user.delete("/me")

    assert await find_tables_containing(api, "ana@example.com") == ["invitation"]


async def test_deletion_removes_past_rsvps(club, fakes, players):
    event = await club.create_event()
    await club.answer_event(event, players)
    fakes.clock.advance_time(timedelta(days=10))

    await players[0].delete("/me")

    assert (await get_event(club.captain, event))["inCount"] == 1


async def test_deletion_gives_future_slot_to_waitlist(club):
    ana, ben, waitlisted = await club.add_players("ABC")
    event = await club.create_event(playType="singles")
    await club.publish_courts(event, [ana, ben, waitlisted])

    await ana.delete("/me")

    assert (await get_rsvp(waitlisted, event))["courtNumber"] == 1


async def test_join_code_does_not_restore_deleted_membership(api, club):
    player = await club.add_player()
    await player.delete("/me")
    new_user = await api.create_user(email=player.email)

    group = await new_user.post("/groups/join", {"code": club.invite_code})

    assert group["myMemberId"] != player.member_id


async def test_deletion_keeps_messages_as_former_member(club):
    player = await club.add_player()
    thread = await get_group_thread(club)
    await send_message(player, thread, "See you there")

    await player.delete("/me")

    [message] = (await get_page(club.captain, thread))["items"]
    assert (message["sender"]["displayName"], message["text"]) == ("Former member", "See you there")


async def test_deletion_erases_messages_on_request(api, club):
    player = await club.add_player()
    await send_message(player, await get_group_thread(club), "See you")

    await player.delete("/me", {"eraseMessages": True})

    assert await find_tables_containing(api, "See you") == []


async def test_deletion_of_last_captain_promotes_longest_standing_active_member(club):
    removed, earlier, later = await club.add_players("CBA")
    await remove_member(club, removed)

    await club.captain.delete("/me")

    assert await list_roles(earlier, later) == ["captain", "player"]


async def test_deleted_captain_is_no_longer_shown_as_captain(club):
    player = await club.add_player()

    await club.captain.delete("/me")

    record = await player.get(f"/members/{club.captain.member_id}/record")
    assert record["member"]["role"] == "player"


async def test_deletion_promotes_nobody_while_a_captain_remains(club):
    player = await club.add_player()
    await club.add_player(role="captain")

    await club.captain.delete("/me")

    assert await list_roles(player) == ["player"]


async def test_simultaneous_deletion_of_both_captains_leaves_a_captain(club):
    second_captain = await club.add_player(role="captain")
    player = await club.add_player()

    await asyncio.gather(club.captain.delete("/me"), second_captain.delete("/me"))

    assert await list_roles(player) == ["captain"]


async def test_preview_names_group_without_another_active_account(club):
    player = await club.add_player()
    await remove_member(club, player)

    preview = await club.captain.get("/me/deletion-preview")

    assert preview["groupsToDelete"] == [{"id": club.group_id, "name": "Riverside Padel"}]


async def test_preview_omits_group_with_another_account(club):
    await club.add_player()

    assert (await club.captain.get("/me/deletion-preview"))["groupsToDelete"] == []


@pytest.mark.usefixtures("event_of_deleted_players")
async def test_deletion_of_last_account_deletes_group_with_its_history(api, club):
    await club.captain.delete("/me")

    for text in ["Riverside Padel", "Riverside Club", "Winter League", "Former member", "Thanks"]:
        assert await find_tables_containing(api, text) == []
