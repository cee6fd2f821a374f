"""A revoked token must be broadcast, or its sockets would stay open."""

from tests.support.accounts import post_reset, put_password, request_reset_code
from upcourt.schemas.broadcasts import AccessChanged


def record_access_changes(api, user):
    """Return a list that collects the AccessChanged broadcasts of `user` from now on."""
    payloads = []

    async def record_payload(payload):
        if payload == AccessChanged(user_id=user.user_id).model_dump_json():
            payloads.append(payload)

    api.runtime.gateways.broker.subscribe(record_payload)
    return payloads


async def test_sign_out_is_broadcast(api):
    user = await api.create_user()
    access_changes = record_access_changes(api, user)

    await user.post("/auth/logout")

    assert len(access_changes) == 1


async def test_password_reset_is_broadcast(api):
    user = await api.create_user()
    access_changes = record_access_changes(api, user)

    await post_reset(api, user.email, await request_reset_code(api, user.email))

    assert len(access_changes) == 1


async def test_password_change_is_broadcast(api):
    user = await api.create_user()
    access_changes = record_access_changes(api, user)

    await put_password(user)

    assert len(access_changes) == 1


async def test_account_deletion_is_broadcast(api):
    user = await api.create_user()
    access_changes = record_access_changes(api, user)

    await user.delete("/me")

    assert len(access_changes) == 1


async def test_replacement_of_unconfirmed_account_is_broadcast(api):
    user = await api.sign_up()
    access_changes = record_access_changes(api, user)

    await api.sign_up(user.email)

    assert len(access_changes) == 1
