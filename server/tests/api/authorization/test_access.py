import pytest

from tests.api.authorization.access_table import ACCESS_TABLE
from tests.support.club import build_result_body, create_club
from tests.support.operations import OPERATIONS, create_resources
from tests.support.roster import remove_member

ALLOWED = "allowed"


async def create_caller(club, caller_kind, operation):
    match caller_kind:
        case "anonymous":
            return club.api.anonymous
        case "signed_out":
            captain = await club.add_player(role="captain")
            await captain.post("/auth/logout")
            return captain
        case "unconfirmed":
            return await club.api.sign_up(f"{operation.id}@example.com")
        case "outsider":
            return (await create_club(club.api, "Other Club")).captain
        case "player":
            return await club.add_player()
        case "removed":
            former_captain = await club.add_player(role="captain")
            await remove_member(club, former_captain)
            return former_captain


def build_body(operation, resources):
    """Authorization precedes validation, so only a body that names the resource must be valid."""
    bodies = {
        "answer_in_advance": {"answer": "in", "eventIds": [resources.path_values["event_id"]]},
        "submit_result": build_result_body(resources.court),
    }
    return bodies.get(operation.id)


def classify_response(response):
    is_allowed = response.status_code not in {401, 403, 404} and not response.is_server_error
    return ALLOWED if is_allowed else response.status_code


def test_access_table_lists_every_operation():
    assert set(ACCESS_TABLE) == {operation.id for operation in OPERATIONS}


@pytest.mark.parametrize(
    "caller_kind", ["anonymous", "signed_out", "unconfirmed", "outsider", "removed", "player"]
)
async def test_every_operation_follows_access_table(club, caller_kind):
    resources = await create_resources(club)

    outcomes = {}
    caller = None
    for operation in OPERATIONS:
        caller = caller or await create_caller(club, caller_kind, operation)
        path = operation.path_template.format(**resources.path_values)
        response = await caller.send_request(
            operation.method, path, build_body(operation, resources)
        )
        outcomes[operation.id] = classify_response(response)
        # An accepted write can end the caller's session or change their role.
        if response.is_success and operation.method != "GET":
            caller = None

    assert outcomes == {
        operation_id: rule.get(caller_kind, ALLOWED) for operation_id, rule in ACCESS_TABLE.items()
    }
