import asyncio

from tests.support.club import create_club
from tests.support.results import publish_match

SCORES = ["6-3 6-4", "2-6 6-7", "6-0 3-6 7-5", "4-6"]


async def submit_two_weeks(club, players):
    """Create a singles ladder with two courts, and return its first event and four result ids."""
    events = await club.create_events(format="ladder", playType="singles", courts=2, weeks=2)
    courts = [court for event in events for court in await club.publish_courts(event, players)]
    result_ids = [
        (await club.submit_result(court, score))["id"]
        for court, score in zip(courts, SCORES, strict=True)
    ]
    return events[0], result_ids


async def approve_results(club, result_ids, expected_status=200):
    path = f"/groups/{club.group_id}/results/approve"
    return await club.captain.post(path, {"resultIds": result_ids}, expected_status=expected_status)


async def count_wins(club, event):
    return sum(row["won"] for row in await club.get_standings(event))


async def test_simultaneous_approvals_lose_no_result(club):
    event, result_ids = await submit_two_weeks(club, await club.add_players("ABCD"))

    await asyncio.gather(
        *(club.captain.post(f"/results/{result_id}/approve") for result_id in result_ids)
    )

    assert await count_wins(club, event) == 4


async def test_standings_do_not_depend_on_approval_order(club):
    players = await club.add_players("ABCD")
    first_event, first_ids = await submit_two_weeks(club, players)
    second_event, second_ids = await submit_two_weeks(club, players)

    for result_id in [*first_ids, *reversed(second_ids)]:
        await club.captain.post(f"/results/{result_id}/approve")

    assert await club.get_standings(first_event) == await club.get_standings(second_event)


async def test_overlapping_bulk_approvals_count_each_result_once(club):
    players = await club.add_players("ABCD")
    first_event, first_ids = await submit_two_weeks(club, players)
    second_event, second_ids = await submit_two_weeks(club, players)

    await asyncio.gather(
        approve_results(club, first_ids + second_ids[:2]),
        approve_results(club, second_ids + first_ids[:2]),
    )

    assert [await count_wins(club, first_event), await count_wins(club, second_event)] == [4, 4]


async def test_bulk_approval_marks_event_as_played(club):
    event, result_ids = await submit_two_weeks(club, await club.add_players("ABCD"))

    await approve_results(club, result_ids[:3])

    events = (await club.captain.get(f"/series/{event['seriesId']}/events"))["items"]
    assert [event["state"] for event in events] == ["played", "assigned"]


async def test_bulk_approval_skips_rejected_result(club):
    _, result_ids = await submit_two_weeks(club, await club.add_players("ABCD"))
    await club.captain.post(f"/results/{result_ids[0]}/reject", {"reason": "Wrong court"})

    reply = await approve_results(club, result_ids)

    assert reply == {"approvedCount": 3, "skippedCount": 1}


async def test_bulk_approval_refuses_result_of_another_group(api, club):
    other_club = await create_club(api)
    other_match = await publish_match(other_club)
    result = await other_club.submit_result(other_match.court)

    await approve_results(club, [result["id"]], expected_status=404)

    assert (await other_match.get_stored_result())["state"] == "pending"
