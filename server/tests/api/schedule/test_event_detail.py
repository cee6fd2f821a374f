from tests.support.courts import propose_draft
from tests.support.rsvps import get_event, send_answer


async def test_event_detail_counts_the_answers(club):
    event = await club.create_event()
    players = await club.add_players("ABCDE")
    await club.answer_event(event, players[:3], "in")
    await club.answer_event(event, players[3:], "out")

    detail = await get_event(club.captain, event)

    assert (detail["inCount"], detail["outCount"], detail["noAnswerCount"]) == (3, 2, 1)


async def test_event_detail_omits_draft_courts(club):
    event = await club.create_event(playType="singles")
    players = await club.add_players("AB")
    await club.answer_event(event, players)
    await propose_draft(club, event)

    assert (await get_event(players[0], event))["courts"] == []


async def test_event_detail_omits_the_rejected_result_of_previous_players(club):
    event = await club.create_event(playType="singles")
    players = await club.add_players("ABC")
    [court] = await club.publish_courts(event, players)
    result = await club.submit_result(court)
    await club.reject_result(result, "Not played yet")

    await send_answer(players[0], event, "out")

    assert (await get_event(club.captain, event))["courts"][0]["result"] is None


async def test_event_is_hidden_from_a_user_outside_the_group(api, club):
    event = await club.create_event()
    outsider = await api.create_user()

    error = await outsider.get(f"/events/{event['id']}", expected_status=404)

    assert error["code"] == "not_found"
