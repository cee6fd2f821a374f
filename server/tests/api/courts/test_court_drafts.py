import asyncio

import pytest

from tests.support.club import create_club
from tests.support.courts import (
    build_save_body,
    format_courts,
    get_draft,
    propose_draft,
    save_and_publish,
    save_draft,
)
from tests.support.rsvps import get_event
from tests.support.schedule_changes import cancel_event


@pytest.fixture
async def players(club):
    return await club.add_players("ABCD")


@pytest.fixture
async def event(club, players):
    event = await club.create_event(playType="singles", courts=2)
    await club.answer_event(event, players)
    return event


async def test_saved_draft_is_returned(club, event):
    await save_draft(club, event, ["D-", "B-A"])

    assert format_courts(await get_draft(club, event)) == ["D-", "B-A"]


async def test_proposing_replaces_saved_draft(club, event):
    await save_draft(club, event, ["D-", "B-A"])

    await propose_draft(club, event)

    assert format_courts(await get_draft(club, event)) == ["A-B", "C-D"]


@pytest.mark.parametrize(
    ("method", "action"),
    [("GET", "courts"), ("PUT", "courts"), ("POST", "assign"), ("POST", "publish")],
)
async def test_draft_routes_require_captain(event, players, method, action):
    body = {"version": 0, "courts": []}

    response = await players[0].send_request(method, f"/events/{event['id']}/{action}", body)

    assert response.status_code == 403


async def test_unpublished_draft_is_hidden_from_players(club, event, players):
    await save_draft(club, event, ["A-B", "C-D"])

    detail = await get_event(players[0], event)

    assert (detail["courts"], detail["myRsvp"]["courtNumber"]) == ([], None)


async def test_players_keep_published_court_while_draft_changes(club, event, players):
    await save_and_publish(club, event, ["A-B", "C-D"])
    await save_draft(club, event, ["C-B", "A-D"])

    detail = await get_event(players[0], event)

    assert detail["myRsvp"]["courtNumber"] == 1


@pytest.mark.parametrize(
    ("method", "action"), [("PUT", "courts"), ("POST", "assign?version=0"), ("POST", "publish")]
)
async def test_stale_version_is_refused(club, event, method, action):
    await save_draft(club, event, ["A-B", "C-D"])

    body = {"version": 0, "courts": []}
    error = await club.captain.request_json(method, f"/events/{event['id']}/{action}", body, 409)

    assert error["code"] == "courts_outdated"


async def test_one_of_two_concurrent_saves_is_refused(club, event):
    body = build_save_body(await get_draft(club, event), ["A-B", "C-D"])
    path = f"/events/{event['id']}/courts"

    responses = await asyncio.gather(
        *(club.captain.send_request("PUT", path, body) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("courts", "expected_message"),
    [
        (["A-B", "A-D"], "A player can have only one spot."),
        (["AB-CD"], "Singles has one player on each side."),
        (["-", "-", "A-B"], "This event has no court 3."),
    ],
)
async def test_invalid_layout_is_refused(club, event, courts, expected_message):
    error = await save_draft(club, event, courts, expected_status=422)

    assert error["message"] == expected_message


async def test_member_of_another_group_is_refused(api, club, event):
    outsider = (await create_club(api)).captain
    body = {
        "version": 0,
        "courts": [{"courtNumber": 1, "sideA": [outsider.member_id], "sideB": []}],
    }

    error = await club.captain.put(f"/events/{event['id']}/courts", body, expected_status=422)

    assert error["message"] == "Only members of this group can play."


async def test_cancelled_event_takes_no_draft(club, event):
    await cancel_event(club, event)

    error = await save_draft(club, event, ["A-B"], expected_status=409)

    assert error["code"] == "event_cancelled"


async def test_court_with_pending_result_is_locked(club, event):
    draft = await save_and_publish(club, event, ["A-B", "C-D"])
    await club.submit_result(draft["courts"][0])

    error = await save_draft(club, event, ["A-C", "B-D"], expected_status=409)

    assert error["message"] == "Court 1 has a score, so its players can’t change."


async def test_rejected_result_unlocks_court(club, event):
    draft = await save_and_publish(club, event, ["A-B", "C-D"])
    result = await club.submit_result(draft["courts"][0])
    await club.reject_result(result, "Wrong players")

    draft = await save_and_publish(club, event, ["A-C", "B-D"])

    assert format_courts(draft) == ["A-C", "B-D"]


async def test_proposal_keeps_locked_court(club, event):
    draft = await save_and_publish(club, event, ["D-B", "C-A"])
    await club.submit_result(draft["courts"][0])

    draft = await propose_draft(club, event)

    assert format_courts(draft) == ["D-B", "A-C"]


async def test_court_locked_after_save_overrides_draft(club, event):
    published = await save_and_publish(club, event, ["A-B", "C-D"])
    await save_draft(club, event, ["A-C", "B-D"])

    await club.submit_result(published["courts"][0])

    assert format_courts(await get_draft(club, event)) == ["A-B", "-D"]
