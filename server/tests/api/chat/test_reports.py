import pytest

from tests.support.chat import (
    block_user,
    list_reports,
    list_texts,
    open_direct_thread,
    remove_message,
    report_message,
    send_message,
)
from upcourt.domain.enums import Role
from upcourt.services.chat.removal import erase_messages
from upcourt.services.context import open_transaction


@pytest.fixture
async def report(club, thread, ana, ben):
    """Ana's report of a message from Ben."""
    await report_message(ana, await send_message(ben, thread, "Buy now"))
    return (await list_reports(club))[0]


@pytest.fixture
async def report_of_captain(club, thread, ana):
    await report_message(ana, await send_message(club.captain, thread))
    return (await list_reports(club))[0]


async def list_states(club):
    return [report["state"] for report in await list_reports(club)]


async def test_captain_sees_reporter_reason_and_message(report):
    assert report["reporter"]["displayName"] == "Ana"
    assert (report["reason"], report["message"]["text"]) == ("Spam", "Buy now")


async def test_player_cannot_list_reports(club, ana):
    error = await ana.get(f"/groups/{club.group_id}/reports", expected_status=403)

    assert error["code"] == "captain_required"


async def test_player_cannot_decide_report(report, ben):
    error = await ben.post(f"/reports/{report['id']}/dismiss", expected_status=403)

    assert error["code"] == "captain_required"


async def test_dismissal_closes_report(club, report):
    await club.captain.post(f"/reports/{report['id']}/dismiss")

    assert await list_states(club) == ["dismissed"]


async def test_dismissal_keeps_message(club, thread, report, ana):
    await club.captain.post(f"/reports/{report['id']}/dismiss")

    assert await list_texts(ana, thread) == ["Buy now"]


async def test_history_omits_removed_message(club, thread, report, ben):
    await club.captain.post(f"/reports/{report['id']}/remove-message")

    assert await list_texts(ben, thread) == []


async def test_removal_closes_every_report_of_message(club, thread, ana, ben):
    message = await send_message(ben, thread)
    await report_message(ana, message)

    await remove_message(club, message)

    assert await list_states(club) == ["actioned", "actioned"]


async def test_closed_report_refuses_different_decision(club, report):
    await club.captain.post(f"/reports/{report['id']}/dismiss")

    error = await club.captain.post(f"/reports/{report['id']}/remove-message", expected_status=409)

    assert error["code"] == "report_closed"


async def test_repeated_report_adds_nothing(club, thread, ana, ben):
    message = await send_message(ben, thread)

    await report_message(ana, message)
    await report_message(ana, message)

    assert await list_states(club) == ["open"]


async def test_report_of_direct_message_reveals_only_that_message(club, ana, ben):
    direct_thread = await open_direct_thread(ana, ben)
    await send_message(ben, direct_thread, "Private")
    await report_message(ana, await send_message(ben, direct_thread, "Reported"))

    [report] = await list_reports(club)

    assert report["message"] == {"text": "Reported", "threadType": "direct"}


async def test_only_participant_can_report_direct_message(club, ana, ben):
    message = await send_message(ben, await open_direct_thread(ana, ben))

    error = await report_message(club.captain, message, expected_status=404)

    assert error["code"] == "not_found"


async def test_report_of_member_has_no_message(club, ana, ben):
    await ana.post(f"/members/{ben.member_id}/reports", {"reason": "Rude on court"})

    [report] = await list_reports(club)

    assert (report["reportedMember"]["id"], report["message"]) == (ben.member_id, None)


async def test_reported_captain_does_not_see_reporter(report_of_captain):
    assert report_of_captain["reporter"] is None


@pytest.mark.parametrize("decision", ["dismiss", "remove-message"])
async def test_reported_captain_cannot_decide_if_another_exists(club, report_of_captain, decision):
    await club.add_player(role=Role.CAPTAIN)

    error = await club.captain.post(
        f"/reports/{report_of_captain['id']}/{decision}", expected_status=403
    )

    assert error["code"] == "own_report"


async def test_sole_captain_can_decide_own_report(club, report_of_captain):
    await club.captain.post(f"/reports/{report_of_captain['id']}/dismiss")

    assert await list_states(club) == ["dismissed"]


async def test_block_does_not_hide_report(club, report, ben):
    await block_user(club.captain, ben)

    assert await list_reports(club) == [report]


async def test_erasure_removes_message_from_history(runtime, club, thread, report, ben):
    async with open_transaction(runtime) as context:
        await erase_messages(context, [ben.member_id])

    assert await list_texts(club.captain, thread) == []


async def test_erasure_removes_text_from_reports(runtime, club, report, ben):
    async with open_transaction(runtime) as context:
        await erase_messages(context, [ben.member_id])

    assert (await list_reports(club))[0]["message"]["text"] == ""
