from upcourt.api.body_limit import ROUTE_BODY_LIMITS, BodyLimit

KILOBYTE = 1024


class ChunkedBody:
    """A valid body of `kilobyte_count` chunks, which counts the chunks that the server reads."""

    def __init__(self, kilobyte_count):
        self.kilobyte_count = kilobyte_count
        self.read_count = 0

    async def __aiter__(self):
        for chunk in [b'{"email": "ana@example.com"}', *[b""] * (self.kilobyte_count - 1)]:
            self.read_count += 1
            yield chunk.ljust(KILOBYTE)


async def post_body(api, body, headers=None):
    headers = {"Content-Type": "application/json", **(headers or {})}
    return await api.client.post("/auth/forgot-password", content=body, headers=headers)


async def test_body_of_256_kb_is_accepted(api):
    response = await post_body(api, ChunkedBody(256))

    assert response.status_code == 204


async def test_larger_body_gets_message_that_names_limit(api):
    response = await post_body(api, ChunkedBody(257))

    assert response.json()["message"] == "That’s too much to send at once. The limit is 256 KB."


async def test_large_content_length_is_refused_before_reading(api):
    body = ChunkedBody(257)

    response = await post_body(api, body, {"Content-Length": str(257 * KILOBYTE)})

    assert (response.status_code, body.read_count) == (413, 0)


async def test_chunked_body_is_refused_at_first_chunk_over_limit(api):
    body = ChunkedBody(1000)

    response = await post_body(api, body)

    assert (response.status_code, body.read_count) == (413, 257)


async def test_route_can_override_limit(api, monkeypatch):
    limit = BodyLimit(2048 * KILOBYTE, "The limit is 2 MB.")
    monkeypatch.setitem(ROUTE_BODY_LIMITS, "request_password_reset", limit)

    response = await post_body(api, ChunkedBody(2048))

    assert response.status_code == 204
