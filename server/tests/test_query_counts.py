from collections import defaultdict
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import Engine, event

from benchmarks.clients import HttpxClient, get_operation_name
from benchmarks.databases import create_measured_group
from benchmarks.groups import LARGE_GROUP, USUAL_GROUP
from benchmarks.scenario.rounds import run_round


class QueryCountingClient(HttpxClient):
    def __init__(self, client, statements):
        super().__init__(client)
        self.statements = statements
        self.query_counts = defaultdict(list)

    async def send(self, token, request_line, body=None):
        self.statements.clear()
        reply = await super().send(token, request_line, body)
        self.query_counts[get_operation_name(request_line)].append(len(self.statements))
        return reply


@pytest.fixture
def statements():
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def count_queries(app, runtime, statements, size):
    group = await create_measured_group(runtime, replace(size, week_count=5, message_count=200))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as http:
        client = QueryCountingClient(http, statements)
        await run_round(runtime, client, group)
    return client.query_counts


async def test_query_counts_are_equal_for_20_and_500_members(app, runtime, statements):
    usual_counts = await count_queries(app, runtime, statements, USUAL_GROUP)
    large_counts = await count_queries(app, runtime, statements, LARGE_GROUP)

    assert all(count > 0 for counts in usual_counts.values() for count in counts)
    assert large_counts == usual_counts
