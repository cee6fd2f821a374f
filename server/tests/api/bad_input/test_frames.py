import pytest
from websockets.asyncio.client import connect

from tests.api.bad_input.corruption import generate_corruptions
from tests.api.bad_input.valid_cases import build_examples, build_value
from tests.support.operations import OPENAPI_DOCUMENT, create_resources
from tests.support.sockets import SocketClient, run_socket_server

PROTOCOL_SCHEMA = OPENAPI_DOCUMENT["components"]["schemas"]["SocketProtocol"]
FRAME_SCHEMAS = PROTOCOL_SCHEMA["properties"]["clientFrame"]["anyOf"]
MALFORMED_PAYLOADS = ["", "null", "[]", "{", "\x00", "[" * 20_000, "9" * 20_000, b"\xff\xfe"]


@pytest.fixture
async def socket_url(runtime):
    async with run_socket_server(runtime) as url:
        yield url


@pytest.fixture
async def client(socket_url, club):
    async with connect(socket_url, proxy=None) as connection:
        client = SocketClient(connection)
        await client.authenticate_user(club.captain)
        yield client


async def test_no_corrupted_frame_causes_server_error(club, client):
    examples = build_examples(club, await create_resources(club))

    for schema in FRAME_SCHEMAS:
        valid_frame = build_value(schema, examples)
        corruptions = generate_corruptions(valid_frame, valid_frame["type"])
        for index, (description, frame) in enumerate(corruptions):
            # A repeated clientId would be acknowledged without reaching the other fields.
            if frame.get("clientId") == examples["clientId"]:
                frame["clientId"] = f"request-{index}"
            reply = await client.send_request(frame)

            assert reply["type"] == "ack" or reply["status"] < 500, description


async def test_corrupted_first_frame_is_refused(club, socket_url):
    valid_frame = {"type": "auth", "token": club.captain.token}

    for description, frame in generate_corruptions(valid_frame, "auth"):
        async with connect(socket_url, proxy=None) as connection:
            reply = await SocketClient(connection).send_request(frame)

        assert reply["status"] in {401, 422}, description


async def test_malformed_payload_gets_error_frame(client):
    for payload in MALFORMED_PAYLOADS:
        await client.connection.send(payload)

        assert (await client.wait_for_frame("error"))["status"] == 422
