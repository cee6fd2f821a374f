from tests.support.chat import list_reports, list_texts, report_message, send_message
from tests.support.sockets import build_send_frame

OFFENSIVE_TEXT = "Go home, Wetback!"
EXPECTED_MESSAGE = "This message has an offensive word that isn’t allowed. Please reword it."


async def test_slur_is_refused_over_rest(thread, ana):
    error = await send_message(ana, thread, OFFENSIVE_TEXT, expected_status=422)

    assert error["message"] == EXPECTED_MESSAGE


async def test_slur_is_refused_over_the_socket(thread, ana, open_socket):
    client = await open_socket(ana)

    reply = await client.send_request(build_send_frame(thread, OFFENSIVE_TEXT, client_id="first"))

    assert (reply["clientId"], reply["status"], reply["message"]) == (
        "first",
        422,
        EXPECTED_MESSAGE,
    )


async def test_refused_message_is_not_stored(thread, ana):
    await send_message(ana, thread, OFFENSIVE_TEXT, expected_status=422)

    assert await list_texts(ana, thread) == []


async def test_report_can_quote_a_slur(club, thread, ana, ben):
    await report_message(ana, await send_message(ben, thread), reason=OFFENSIVE_TEXT)

    assert [report["reason"] for report in await list_reports(club)] == [OFFENSIVE_TEXT]
