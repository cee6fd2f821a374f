import asyncio

from tests.support.chat import (
    get_group_thread,
    list_threads,
    open_direct_thread,
    remove_message,
    send_message,
)


async def mark_read(user, thread, sequence):
    await user.put(f"/threads/{thread['id']}/read-marker", {"sequence": sequence})


async def get_unread_count(club, user):
    return (await get_group_thread(club, user))["unreadCount"]


async def test_simultaneous_first_requests_share_one_group_thread(club, ana, ben):
    first, second = await asyncio.gather(get_group_thread(club, ana), get_group_thread(club, ben))

    assert first["id"] == second["id"]


async def test_both_members_open_the_same_direct_thread(ana, ben):
    first, second = await asyncio.gather(open_direct_thread(ana, ben), open_direct_thread(ben, ana))

    assert first == second


async def test_direct_thread_names_the_other_member(club, ana, ben):
    await open_direct_thread(ana, ben)

    _, direct_thread = await list_threads(club, ben)

    assert direct_thread["otherMember"] == {"id": ana.member_id, "displayName": "Ana"}


async def test_direct_thread_is_not_listed_for_others(club, ana, ben):
    await open_direct_thread(ana, ben)

    assert [thread["type"] for thread in await list_threads(club, club.captain)] == ["group"]


async def test_member_cannot_open_thread_with_themselves(ana):
    error = await open_direct_thread(ana, ana, expected_status=403)

    assert error["code"] == "member_unreachable"


async def test_unread_count_excludes_own_messages(club, thread, ana, ben):
    await send_message(ana, thread)
    await send_message(ben, thread)

    assert await get_unread_count(club, ana) == 1


async def test_unread_count_excludes_messages_from_before_joining(club, thread, ana):
    await send_message(ana, thread)

    assert await get_unread_count(club, await club.add_player()) == 0


async def test_read_marker_never_moves_back(club, thread, ana, ben):
    for _ in range(3):
        await send_message(ana, thread)

    await mark_read(ben, thread, 2)
    await mark_read(ben, thread, 1)

    assert await get_unread_count(club, ben) == 1


async def test_read_marker_does_not_cover_future_messages(club, thread, ana, ben):
    await mark_read(ben, thread, 1000)
    await send_message(ana, thread)

    assert await get_unread_count(club, ben) == 1


async def test_preview_skips_removed_message(club, thread, ana):
    await send_message(ana, thread, "Kept")
    await remove_message(club, await send_message(ana, thread, "Removed"))

    assert (await get_group_thread(club))["lastMessage"]["text"] == "Kept"


async def test_mute_applies_to_one_member(club, thread, ana, ben):
    await ana.put(f"/threads/{thread['id']}/mute", {"isMuted": True})

    assert [(await get_group_thread(club, user))["isMuted"] for user in (ana, ben)] == [True, False]


async def test_contacts_are_the_other_members_by_name(club, ben, ana):
    contacts = await club.captain.get(f"/groups/{club.group_id}/contacts")

    assert [contact["displayName"] for contact in contacts["items"]] == ["Ana", "Ben"]


async def test_direct_threads_are_listed_in_order_of_creation(club, ana, ben):
    first_thread = await open_direct_thread(ben, ana)
    second_thread = await open_direct_thread(ben, club.captain)

    _, *direct_threads = await list_threads(club, ben)

    assert [thread["id"] for thread in direct_threads] == [first_thread["id"], second_thread["id"]]


async def test_each_thread_has_its_own_unread_count(club, thread, ana, ben):
    direct_thread = await open_direct_thread(ana, ben)
    for target_thread in (thread, thread, direct_thread):
        await send_message(ana, target_thread)

    assert [item["unreadCount"] for item in await list_threads(club, ben)] == [2, 1]
