"""Sends values that an HTTP client would refuse to encode, and undoes what each request wrote."""

import json
from contextlib import asynccontextmanager
from dataclasses import dataclass, field, replace
from urllib.parse import quote

from sqlalchemy import delete

from tests.api.bad_input.corruption import generate_corruptions
from upcourt.models.accounts import RateLimitCounter

JSON = "application/json"
FORM = "application/x-www-form-urlencoded"
MULTIPART = "multipart/form-data"


@dataclass(frozen=True)
class RequestCase:
    method: str
    path_template: str
    path: dict
    query: dict = field(default_factory=dict)
    body: dict | None = None
    media_type: str | None = None

    @property
    def name(self):
        return f"{self.method} {self.path_template}"


async def find_server_errors(api, user, case):
    """Describe each corruption of `case` that raises an exception or gets a 5xx status."""
    failures = []
    for description, corrupted_case in _generate_cases(case):
        try:
            response = await send_case(api, user, corrupted_case)
        except Exception as error:
            failures.append(f"{description}: {error!a:.200}")
        else:
            if response.is_server_error:
                failures.append(f"{description}: status {response.status_code}")
    return failures


async def send_case(api, user, case):
    segments = {name: _quote_value(value) for name, value in case.path.items()}
    url = f"{case.path_template.format(**segments)}?{_encode_form(case.query)}"
    headers = {"Authorization": f"Bearer {user.token}"} if user.token else {}
    content, files = None, None
    if case.media_type == MULTIPART:
        files = {name: _encode_part(value) for name, value in case.body.items()}
    elif case.media_type:
        headers["Content-Type"] = case.media_type
        content = json.dumps(case.body) if case.media_type == JSON else _encode_form(case.body)
    async with _roll_back_writes(api.runtime):
        return await api.client.request(
            case.method, url, headers=headers, content=content, files=files
        )


def _generate_cases(case):
    for part in ("path", "query", "body"):
        for description, values in generate_corruptions(getattr(case, part), f"{case.name} {part}"):
            yield description, replace(case, **{part: values})
    if case.media_type == MULTIPART:
        # A route may ignore one part when another is present.
        for name, value in case.body.items():
            for description, body in generate_corruptions({name: value}, f"{case.name} only"):
                yield description, replace(case, body=body)
    if case.media_type == JSON:
        for body in (None, [], "\ud800", {}, {"\ud800": 1}):
            yield f"{case.name} body = {body!a}", replace(case, body=body)


@asynccontextmanager
async def _roll_back_writes(runtime):
    """An accepted request must not cause a conflict or a rate limit for the next one."""
    async with runtime.engine.connect() as connection:
        await connection.begin()
        runtime.session_factory.configure(bind=connection)
        try:
            yield
        finally:
            runtime.session_factory.configure(bind=runtime.engine)
            await connection.rollback()
            await connection.execute(delete(RateLimitCounter))
            await connection.commit()


def _encode_value(value):
    return str(value).encode(errors="surrogatepass")


def _quote_value(value):
    return quote(_encode_value(value), safe="")


def _encode_form(values):
    return "&".join(f"{name}={_quote_value(value)}" for name, value in values.items())


def _encode_part(value):
    return ("roster.csv", value) if isinstance(value, bytes) else (None, _encode_value(value))
