import pytest

from tests.support.club import create_club
from tests.support.courts import format_courts, propose_draft
from tests.support.schedule_changes import finish_series

SINGLES = {"playType": "singles", "courts": 2, "weeks": 1}


@pytest.fixture
async def players(club):
    return await club.add_players("ABCD")


@pytest.fixture
async def finished_series_id(club, players):
    """The final order is D, B, A, C."""
    event = await club.create_event(**SINGLES)
    a_against_b, c_against_d = await club.publish_courts(event, players)
    await club.record_result(a_against_b, "4-6")
    await club.record_result(c_against_d, "0-6")
    await finish_series(club, event)
    return event["seriesId"]


async def propose_courts(club, event, players):
    await club.answer_event(event, players)
    return format_courts(await propose_draft(club, event))


async def test_final_order_seeds_the_first_courts(club, players, finished_series_id):
    event = await club.create_event(**SINGLES, seedSeriesId=finished_series_id)

    assert await propose_courts(club, event, players) == ["D-B", "A-C"]


async def test_seeding_orders_a_ladder_with_the_rotation_rule(club, players, finished_series_id):
    event = await club.create_event(
        **SINGLES, format="ladder", assignRule="rotation", seedSeriesId=finished_series_id
    )

    assert await propose_courts(club, event, players) == ["D-B", "A-C"]


async def test_seeding_does_not_affect_another_series(club, players, finished_series_id):
    other_event = await club.create_event(**SINGLES)
    await club.create_event(**SINGLES, seedSeriesId=finished_series_id)

    assert await propose_courts(club, other_event, players) == ["A-B", "C-D"]


async def test_member_without_a_match_follows_the_seeded_players(club, players, finished_series_id):
    event = await club.create_event(**SINGLES, seedSeriesId=finished_series_id)

    courts = await propose_courts(club, event, [club.captain, *players[:3]])

    assert courts == ["B-A", "C-Zoe Captain"]


async def test_active_series_is_rejected_as_seed(club):
    body = club.build_series_body(seedSeriesId=(await club.create_event())["seriesId"])

    error = await club.captain.post(f"/groups/{club.group_id}/series", body, expected_status=422)

    assert "seedSeriesId" in error["fields"]


async def test_series_of_another_group_is_rejected_as_seed(api, finished_series_id):
    other_club = await create_club(api, "Oak Hill")
    body = other_club.build_series_body(seedSeriesId=finished_series_id)
    path = f"/groups/{other_club.group_id}/series"

    error = await other_club.captain.post(path, body, expected_status=422)

    assert "seedSeriesId" in error["fields"]
