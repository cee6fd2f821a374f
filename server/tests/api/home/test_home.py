from datetime import timedelta

import pytest

from tests.support.roster import invite_emails
from tests.support.rsvps import parse_start_time, send_answer
from tests.support.schedule_changes import cancel_event


async def get_home(club, user):
    return await user.get(f"/groups/{club.group_id}/home")


async def get_tasks(club, user):
    return (await get_home(club, user))["tasks"]


@pytest.fixture
async def events(club):
    return await club.create_events(playType="singles", courts=2, weeks=4)


@pytest.fixture
async def player(club):
    return await club.add_player("Ana")


@pytest.fixture
async def court(club, events, player):
    """Court 1 of the first event, on which `player` is side A and the captain side B."""
    return (await club.publish_courts(events[0], [player, club.captain]))[0]


async def test_setup_reports_the_missing_steps(club):
    home = await get_home(club, club.captain)

    assert home["nextEvent"] is None
    assert home["setup"] == {"hasVenue": True, "hasSeries": False, "hasPlayers": False}


async def test_setup_counts_another_member_as_a_player(club, player):
    assert (await get_home(club, club.captain))["setup"]["hasPlayers"]


async def test_setup_counts_an_invitee_as_a_player(club):
    await invite_emails(club, ["mia@example.com"])

    assert (await get_home(club, club.captain))["setup"]["hasPlayers"]


async def test_next_event_has_my_court_and_the_taken_spots(club, player, court):
    next_event = (await get_home(club, player))["nextEvent"]

    assert (next_event["myCourt"]["id"], next_event["takenSpotCount"]) == (court["id"], 2)


async def test_next_event_skips_a_cancelled_event(club, events):
    await cancel_event(club, events[0])

    assert (await get_home(club, club.captain))["nextEvent"]["weekNumber"] == 2


@pytest.mark.parametrize(("answer", "expected_week"), [("in", 1), ("out", 2)])
async def test_event_in_progress_is_next_only_for_those_in(
    club, fakes, events, answer, expected_week
):
    await send_answer(club.captain, events[0], answer)
    fakes.clock.set_current_time(parse_start_time(events[0]))

    assert (await get_home(club, club.captain))["nextEvent"]["weekNumber"] == expected_week


async def test_only_a_captain_is_asked_to_approve_results(club, player, court):
    await club.submit_result(court)

    [task] = (await get_tasks(club, club.captain))["resultsToApprove"]

    assert task["resultCount"] == 1
    assert (await get_tasks(club, player))["resultsToApprove"] == []


async def test_approval_task_does_not_expire(club, fakes, events, court):
    await club.submit_result(court)
    fakes.clock.set_current_time(parse_start_time(events[0]) + timedelta(weeks=10))

    assert len((await get_tasks(club, club.captain))["resultsToApprove"]) == 1


@pytest.mark.parametrize(
    ("player_names", "days_before", "expected_count"),
    [("ABCD", 8, 0), ("ABCD", 5, 1), ("AB", 5, 0), ("AB", 1, 1), ("A", 1, 0)],
)
async def test_captain_is_asked_to_assign_a_full_or_imminent_event(
    club, fakes, events, player_names, days_before, expected_count
):
    await club.answer_event(events[0], await club.add_players(player_names))
    fakes.clock.set_current_time(parse_start_time(events[0]) - timedelta(days=days_before))

    assert len((await get_tasks(club, club.captain))["eventsToAssign"]) == expected_count


async def test_no_score_is_requested_before_the_start(club, player, court):
    assert (await get_tasks(club, player))["scoresToEnter"] == []


async def test_score_is_requested_after_the_start(club, fakes, events, player, court):
    fakes.clock.set_current_time(parse_start_time(events[0]))

    [task] = (await get_tasks(club, player))["scoresToEnter"]

    assert (task["assignmentId"], task["rejectReason"]) == (court["id"], None)


async def test_no_score_is_requested_after_two_weeks(club, fakes, events, player, court):
    fakes.clock.set_current_time(parse_start_time(events[0]) + timedelta(weeks=2))

    assert (await get_tasks(club, player))["scoresToEnter"] == []


async def test_no_score_is_requested_for_a_partial_court(club, fakes, events, player, court):
    await send_answer(club.captain, events[0], "out")
    fakes.clock.set_current_time(parse_start_time(events[0]))

    assert (await get_tasks(club, player))["scoresToEnter"] == []


async def test_no_score_is_requested_while_one_is_pending(club, fakes, events, player, court):
    fakes.clock.set_current_time(parse_start_time(events[0]))
    await club.submit_result(court)

    assert (await get_tasks(club, player))["scoresToEnter"] == []


async def test_rejected_score_is_requested_again_with_the_reason(club, player, court):
    result = await club.submit_result(court)
    await club.reject_result(result, "Sides swapped")

    [task] = (await get_tasks(club, player))["scoresToEnter"]

    assert task["rejectReason"] == "Sides swapped"


async def test_answer_task_counts_unanswered_events_after_the_next(club, events, player):
    await send_answer(player, events[1], "out")

    assert (await get_tasks(club, player))["seriesToAnswer"]["eventCount"] == 2


async def test_sub_is_not_asked_to_answer_ahead(club, events):
    sub = await club.add_player(is_sub=True)

    assert (await get_tasks(club, sub))["seriesToAnswer"] is None


async def test_standing_is_absent_before_the_first_match(club, player, court):
    assert (await get_home(club, player))["standing"] is None


async def test_standing_follows_an_approved_result(club, player, court):
    await club.record_result(court, "6-3 6-4")

    standing = (await get_home(club, player))["standing"]

    assert (standing["rank"], standing["points"], standing["won"]) == (1, 2, 1)


async def test_last_match_is_the_latest_approved_one(club, events, player, court):
    await club.record_result(court)
    later_court, _ = await club.publish_courts(events[1], [player, club.captain])
    await club.record_result(later_court)

    assert (await get_home(club, player))["lastMatch"]["event"]["weekNumber"] == 2
