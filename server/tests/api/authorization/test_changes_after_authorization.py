"""Another transaction commits between a request's authorization and its work."""

import pytest

from tests.support.roster import remove_member
from upcourt.domain.enums import RsvpAnswer
from upcourt.errors import MembershipRemovedError, NotFoundError
from upcourt.models.events import Event
from upcourt.services.access import load_access
from upcourt.services.accounts.tokens import decode_token_id
from upcourt.services.context import open_transaction
from upcourt.services.locks import lock_group
from upcourt.services.schedule.event_detail import get_event_detail
from upcourt.services.schedule.rsvps import store_answer


@pytest.fixture
async def context(runtime):
    async with open_transaction(runtime) as context:
        yield context


@pytest.fixture
async def outdated_access(club, context):
    player = await club.add_player()
    event = await club.create_event()
    token_id = decode_token_id(context.settings, player.token)
    access = await load_access(context, Event, event["id"], token_id)
    await remove_member(club, player)
    return access


async def test_answer_of_just_removed_member_is_refused(context, outdated_access):
    event, member = outdated_access.resource, outdated_access.member

    with pytest.raises(MembershipRemovedError):
        await store_answer(context, event, member, RsvpAnswer.IN, context.get_current_time())


async def test_event_detail_is_refused_to_just_removed_member(context, outdated_access):
    with pytest.raises(MembershipRemovedError):
        await get_event_detail(context, outdated_access.resource, outdated_access.member)


async def test_just_deleted_group_is_not_found(club, context):
    await club.captain.delete("/me", {})

    with pytest.raises(NotFoundError):
        await lock_group(context, club.group_id)
