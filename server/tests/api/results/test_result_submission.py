import asyncio

from tests.support.club import build_result_body, build_sets
from tests.support.courts import propose_draft
from tests.support.notifications import list_notified_member_ids
from tests.support.results import publish_sides
from tests.support.schedule_changes import cancel_event
from upcourt.models.notifications import NotificationKind


async def test_submitted_result_is_pending(club, match):
    await club.submit_result(match.court, "6-3 6-4", match.players["A"])

    stored = await match.get_stored_result()
    assert (stored["state"], stored["sets"]) == ("pending", build_sets("6-3 6-4"))


async def test_captain_submission_does_not_count_before_approval(club, match):
    await club.submit_result(match.court, submitter=club.captain)

    assert (await match.get_standing("A"))["played"] == 0


async def test_submission_notifies_captains(club, match):
    await club.submit_result(match.court, submitter=match.players["A"])

    notified_ids = await list_notified_member_ids(club, NotificationKind.RESULT_SUBMITTED)
    assert notified_ids == [club.captain.member_id]


async def test_player_who_is_not_on_court_cannot_submit(club, match):
    spectator = await club.add_player("E")

    error = await spectator.post("/results", build_result_body(match.court), expected_status=403)

    assert error["code"] == "not_on_court"


async def test_user_outside_group_gets_not_found(api, match):
    outsider = await api.create_user()

    error = await outsider.post("/results", build_result_body(match.court), expected_status=404)

    assert error["code"] == "not_found"


async def test_unpublished_court_takes_no_result(club):
    event = await club.create_event()
    await club.answer_event(event, await club.add_players("ABCD"))
    [court] = (await propose_draft(club, event))["courts"]

    error = await club.captain.post("/results", build_result_body(court), expected_status=409)

    assert error["code"] == "court_changed"


async def test_partial_court_takes_no_result(club):
    [court] = await club.publish_courts(await club.create_event(), await club.add_players("ABC"))

    error = await club.captain.post("/results", build_result_body(court), expected_status=409)

    assert error["code"] == "court_incomplete"


async def test_submission_for_outdated_sides_is_refused(club, match):
    a, b, c, d = match.players.values()
    await publish_sides(club, match.event, [a, b], [c, d])

    error = await a.post("/results", build_result_body(match.court), expected_status=409)

    assert error["code"] == "court_changed"


async def test_tied_set_is_refused_at_its_field(club, match):
    body = build_result_body(match.court, "6-6")

    error = await club.captain.post("/results", body, expected_status=422)

    assert error["fields"] == {"sets": "A set cannot be tied."}


async def test_tiebreak_that_contradicts_last_set_is_refused(club, match):
    body = build_result_body(match.court, "6-4 3-6 1-0", tiebreak={"a": 8, "b": 10})

    error = await club.captain.post("/results", body, expected_status=422)

    assert error["message"] == "A match tiebreak counts as a last set of 1–0 for its winner."


async def test_three_simultaneous_retries_store_one_result(match):
    body = build_result_body(match.court)

    results = await asyncio.gather(*(match.players["A"].post("/results", body) for _ in range(3)))

    assert len({result["id"] for result in results}) == 1


async def test_late_retry_does_not_undo_replacement(club, match):
    first_body = build_result_body(match.court, "6-3")
    await match.players["A"].post("/results", first_body)
    await club.submit_result(match.court, "6-4", match.players["A"])

    await match.players["A"].post("/results", first_body)

    assert (await match.get_stored_result())["sets"] == build_sets("6-4")


async def test_same_score_from_another_player_adds_nothing(club, match):
    first = await club.submit_result(match.court, "6-3 6-4", match.players["A"])

    second = await club.submit_result(match.court, "6-3 6-4", match.players["B"])

    assert second == first


async def test_different_score_shows_stored_score_from_own_side(match):
    first_body = build_result_body(match.court, "6-4 3-6 1-0", tiebreak={"a": 10, "b": 8})
    await match.players["A"].post("/results", first_body)

    body = build_result_body(match.court, "3-6")
    error = await match.players["B"].post("/results", body, expected_status=409)

    assert error["message"] == "A already entered 4–6 6–3 [8–10] for this court."


async def test_one_of_simultaneous_different_scores_is_stored(match):
    responses = await asyncio.gather(
        *(
            player.send_request("POST", "/results", build_result_body(match.court, f"6-{games}"))
            for games, player in enumerate(match.players.values())
        )
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_submitter_replaces_pending_result(club, match):
    await club.submit_result(match.court, "6-3", match.players["A"])

    await club.submit_result(match.court, "6-4", match.players["A"])

    pending = await club.captain.get(f"/groups/{club.group_id}/pending-results")
    assert [item["result"]["sets"] for item in pending["items"]] == [build_sets("6-4")]


async def test_submission_does_not_replace_approved_result(club, match):
    await club.record_result(match.court, "6-3")

    body = build_result_body(match.court, "3-6")
    error = await club.captain.post("/results", body, expected_status=409)

    assert error["message"] == "6–3 is already approved for this court. A captain can correct it."


async def test_another_player_resubmits_after_rejection(club, match):
    rejected = await club.submit_result(match.court, "6-3", match.players["A"])
    await club.reject_result(rejected, "Wrong way round")

    await club.submit_result(match.court, "3-6", match.players["B"])

    stored = await match.get_stored_result()
    assert (stored["state"], stored["sets"]) == ("pending", build_sets("3-6"))


async def test_cancelled_event_takes_no_result(club, match):
    await cancel_event(club, match.event)

    error = await club.captain.post("/results", build_result_body(match.court), expected_status=409)

    assert error["code"] == "event_cancelled"
