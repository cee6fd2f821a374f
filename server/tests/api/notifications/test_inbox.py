from datetime import timedelta

from tests.support.club import create_club
from tests.support.notifications import list_kinds, list_notifications
from upcourt.models.notifications import NotificationKind
from upcourt.services.context import open_transaction
from upcourt.services.notifications.inbox import PAGE_SIZE, delete_old_notifications
from upcourt.services.notifications.kinds import CATEGORY_BY_KIND
from upcourt.services.notifications.queue import notify_members


async def count_unread(user):
    return (await user.get("/groups"))["unreadNotificationCount"]


async def test_court_notification_names_partner_and_opponents(club):
    players = await club.add_players("ABCD")

    await club.publish_courts(await club.create_event(), players)

    [notification] = await list_notifications(players[0])
    assert notification["body"] == "Court 1, with D, against B and C."


async def test_score_is_shown_from_own_side(club, event):
    winner, loser = await club.add_players("AB")
    [court] = await club.publish_courts(event, [winner, loser])

    await club.record_result(court, "6-3 6-4")

    assert (await list_notifications(loser))[0]["body"] == "The score was 3–6 4–6."


async def test_score_to_approve_is_shown_from_winning_side(club, event):
    loser, winner = await club.add_players("AB")
    [court] = await club.publish_courts(event, [loser, winner])

    await club.submit_result(court, "3-6 4-6", winner)

    assert (await list_notifications(club.captain))[0]["body"] == "6–3 6–4, entered by B."


async def test_captain_hears_who_dropped_out(club, player, event):
    await club.publish_courts(event, [player])

    await club.answer_event(event, [player], "out")

    assert (await list_notifications(club.captain))[0]["title"] == "Sam dropped out"


async def test_every_league_kind_has_its_own_title(club, runtime, player, event):
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    result = await club.submit_result(court)
    kinds = CATEGORY_BY_KIND.keys() - {NotificationKind.CHAT_MESSAGE}
    async with open_transaction(runtime) as context:
        for kind in kinds:
            await notify_members(
                context,
                kind,
                [player.member_id],
                event_id=None if kind is NotificationKind.REPORT_OPENED else event["id"],
                result_id=result["id"] if kind.startswith("result") else None,
            )

    assert len({item["title"] for item in await list_notifications(player)}) == len(kinds)


async def test_cursor_continues_after_first_page(runtime, player):
    async with open_transaction(runtime) as context:
        member_ids = [player.member_id] * (PAGE_SIZE + 1)
        await notify_members(context, NotificationKind.REPORT_OPENED, member_ids)

    first_page = await player.get("/notifications")
    last_page = await player.get(f"/notifications?cursor={first_page['nextCursor']}")

    assert (len(first_page["items"]), len(last_page["items"])) == (PAGE_SIZE, 1)
    assert last_page["nextCursor"] is None


async def test_marking_read_leaves_newer_notifications_unread(jobs, invited_player, event):
    [invite] = await list_notifications(invited_player)
    await jobs.run_before(event, hours=48)

    await invited_player.post("/notifications/read", {"lastId": invite["id"]})

    assert [item["isRead"] for item in await list_notifications(invited_player)] == [False, True]


async def test_marking_read_affects_only_caller(club, invited_player):
    await invited_player.post("/notifications/read", {"lastId": 2**40})

    assert (await count_unread(invited_player), await count_unread(club.captain)) == (0, 1)


async def test_other_groups_notifications_are_not_listed(api, invited_player):
    other_club = await create_club(api, "Oak Hill")

    assert await list_notifications(other_club.captain) == []


async def test_removed_member_no_longer_sees_group_notifications(club, invited_player):
    await club.captain.delete(f"/members/{invited_player.member_id}")

    assert await list_notifications(invited_player) == []


async def test_notifications_are_deleted_after_90_days(runtime, fakes, jobs, invited_player, event):
    await jobs.run_before(event, hours=48)
    fakes.clock.advance_time(timedelta(days=89))

    await delete_old_notifications(runtime)

    assert await list_kinds(invited_player) == ["eventReminder"]
