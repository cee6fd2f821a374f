from datetime import timedelta

from sqlalchemy import select

from tests.support.courts import (
    format_courts,
    get_draft,
    publish_draft,
    save_and_publish,
    save_draft,
)
from tests.support.rsvps import get_event
from upcourt.models.groups import Membership
from upcourt.models.notifications import Notification, NotificationKind
from upcourt.services.context import open_transaction


async def create_singles_event(club, in_names, court_count=1):
    event = await club.create_event(playType="singles", courts=court_count)
    await club.answer_event(event, await club.add_players(in_names))
    return event


async def list_recipients(club, kind):
    """Return one name for each notification of `kind`, oldest first."""
    async with open_transaction(club.api.runtime) as context:
        names = await context.db.scalars(
            select(Membership.display_name)
            .join(Notification, Notification.member_id == Membership.id)
            .where(Notification.kind == kind)
            .order_by(Notification.id)
        )
        return list(names)


async def get_slot(player, event):
    courts = (await get_event(player, event))["courts"]
    [slot] = [
        slot for court in courts for slot in court["players"] if slot["id"] == player.member_id
    ]
    return slot


async def test_publishing_notifies_only_assigned_players(club):
    await save_and_publish(club, await create_singles_event(club, "ABC"), ["A-B"])

    assert await list_recipients(club, NotificationKind.COURTS_PUBLISHED) == ["A", "B"]


async def test_republishing_notifies_only_changed_matchups(club):
    event = await create_singles_event(club, "ABCDEF", court_count=3)
    await save_and_publish(club, event, ["A-B", "C-D", "E-F"])

    await save_and_publish(club, event, ["B-A", "C-E", "D-F"])

    recipients = await list_recipients(club, NotificationKind.COURTS_PUBLISHED)
    assert sorted(recipients[6:]) == ["C", "D", "E", "F"]


async def test_player_replaced_before_first_publication_is_notified(club):
    await save_and_publish(club, await create_singles_event(club, "ABC"), ["A-C"])

    assert await list_recipients(club, NotificationKind.SPOT_LOST) == ["B"]


async def test_player_replaced_after_publication_is_notified(club):
    event = await create_singles_event(club, "ABC")
    await save_and_publish(club, event, ["A-B"])

    await save_and_publish(club, event, ["A-C"])

    assert await list_recipients(club, NotificationKind.SPOT_LOST) == ["B"]


async def test_publishing_fills_open_slot_in_waitlist_order(club):
    draft = await save_and_publish(club, await create_singles_event(club, "ABC"), ["C-"])

    assert format_courts(draft) == ["C-A"]


async def test_empty_draft_is_refused(club):
    draft = await save_draft(club, await create_singles_event(club, "AB"), ["-"])

    error = await publish_draft(club, draft, expected_status=409)

    assert error["code"] == "draft_empty"


async def test_player_who_is_no_longer_in_is_refused_by_name(club):
    event = await create_singles_event(club, "A")
    player = await club.add_player("B")
    await club.answer_event(event, [player])
    draft = await save_draft(club, event, ["A-B"])
    await club.answer_event(event, [player], "out")

    error = await publish_draft(club, draft, expected_status=409)

    assert error["message"] == "B is no longer In. Take them off court to publish."


async def test_publishing_keeps_court_that_was_locked_after_save(club):
    event = await create_singles_event(club, "ABCD", court_count=2)
    published = await save_and_publish(club, event, ["A-B", "C-D"])
    draft = await save_draft(club, event, ["A-C", "B-D"])
    await club.submit_result(published["courts"][0])

    assert format_courts(await publish_draft(club, draft)) == ["A-B", "C-D"]


async def test_moved_sub_keeps_flag_after_roster_change(club):
    event = await create_singles_event(club, "ABC", court_count=2)
    sub = await club.add_player("S", is_sub=True)
    await club.publish_courts(event, [sub])
    await club.captain.patch(f"/members/{sub.member_id}", {"isSub": False})

    await save_and_publish(club, event, ["A-S", "C-B"])

    slot = await get_slot(sub, event)
    assert (slot["isSub"], slot["countsInStandings"]) == (True, False)


async def test_sub_reassigned_from_waitlist_keeps_counts_flag(club):
    event = await create_singles_event(club, "A")
    sub = await club.add_player("S", is_sub=True)
    [court] = await club.publish_courts(event, [sub])
    path = f"/assignments/{court['id']}/slots/{sub.member_id}"
    await club.captain.patch(path, {"countsInStandings": True})

    await save_and_publish(club, event, ["-A"])

    assert (await get_slot(sub, event))["countsInStandings"] is True


async def test_past_event_offers_members_who_never_answered(club, fakes):
    event = await create_singles_event(club, "A")
    await club.add_player("B")
    fakes.clock.advance_time(timedelta(days=9))

    draft = await get_draft(club, event)

    assert [player["displayName"] for player in draft["players"]] == ["A", "B", "Zoe Captain"]


async def test_past_event_takes_courts_and_result(club, fakes):
    event = await create_singles_event(club, "A")
    await club.add_player("B")
    fakes.clock.advance_time(timedelta(days=9))

    draft = await save_and_publish(club, event, ["B-A"])
    await club.record_result(draft["courts"][0])

    leader = (await club.get_standings(event))[0]
    assert (leader["displayName"], leader["won"]) == ("B", 1)


async def test_publishing_past_event_notifies_nobody(club, fakes):
    event = await create_singles_event(club, "AB")
    fakes.clock.advance_time(timedelta(days=9))

    await save_and_publish(club, event, ["A-B"])

    assert await list_recipients(club, NotificationKind.COURTS_PUBLISHED) == []
