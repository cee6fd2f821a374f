import pytest

from dev.fakes import FIXED_CODE
from tests.api.bad_input.requests import find_server_errors, send_case
from tests.api.bad_input.valid_cases import build_examples, build_valid_case
from tests.support.accounts import deliver_emails
from tests.support.guests import add_guest
from tests.support.operations import OPERATIONS, create_resources
from tests.support.results import publish_match

# Shards run in parallel, and the operations of one share its rows.
SHARD_COUNT = 4


async def prepare_case(club, resources, operation):
    """Return a caller and a request that the service of `operation` accepts."""
    caller, path_values = club.captain, dict(resources.path_values)
    examples = build_examples(club, resources)
    match operation.id:
        case "confirm_email" | "correct_email":
            caller = await club.api.sign_up(f"{operation.id}@example.com")
            await deliver_emails(club.api, caller.email)
            examples["code"] = FIXED_CODE
        case "sign_in" | "request_password_reset" | "reset_password":
            await caller.post("/auth/forgot-password", {"email": caller.email})
            await deliver_emails(club.api, caller.email)
            examples |= {"email": caller.email, "code": FIXED_CODE}
        case "propose_courts" | "save_courts" | "publish_courts" | "change_event" | "cancel_event":
            event = await club.create_event()
            await club.answer_event(event, await club.add_players("EFGH"))
            draft = await caller.post(f"/events/{event['id']}/assign")
            path_values["event_id"] = event["id"]
            examples |= {"version": draft["version"], "courts": draft["courts"]}
            examples["date"] = examples["firstDate"]
        case "create_series":
            examples["seedSeriesId"] = (await club.create_event())["seriesId"]
            await caller.post(f"/series/{examples['seedSeriesId']}/finish")
        case "correct_result" | "update_sub_slot":
            match = await publish_match(club, has_sub=True)
            path_values["result_id"] = (await club.record_result(match.court))["id"]
            path_values["assignment_id"] = match.court["id"]
            path_values["member_id"] = match.players["D"].member_id
        case "update_member" | "invite_guest" | "merge_guest":
            path_values["member_id"] = (await add_guest(club, operation.id)).member_id
    return caller, build_valid_case(operation, path_values, examples)


async def test_every_uncorrupted_body_and_query_is_accepted(club):
    """A failure here means that `build_examples` or `prepare_case` needs a value."""
    resources = await create_resources(club)

    refusals = {}
    for operation in OPERATIONS:
        caller, case = await prepare_case(club, resources, operation)
        if case.body or case.query:
            response = await send_case(club.api, caller, case)
            if not response.is_success:
                refusals[operation.id] = response.text

    assert refusals == {}


@pytest.mark.parametrize("shard_index", range(SHARD_COUNT))
async def test_no_corrupted_request_causes_server_error(club, shard_index):
    resources = await create_resources(club)

    failures = []
    for operation in OPERATIONS[shard_index::SHARD_COUNT]:
        caller, case = await prepare_case(club, resources, operation)
        failures += await find_server_errors(club.api, caller, case)

    assert failures == []
