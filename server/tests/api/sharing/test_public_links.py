import re

from tests.support.public_links import build_link_path, enable_link, fetch_url


async def test_link_is_off_by_default(club):
    event = await club.create_event()

    assert (await club.captain.get(build_link_path(event)))["url"] is None


async def test_link_has_a_128_bit_token(club):
    url = await enable_link(club, await club.create_event())

    assert re.search(r"/league/[0-9a-f]{32}$", url)


async def test_enabling_twice_keeps_the_link(club):
    event = await club.create_event()

    assert await enable_link(club, event) == await enable_link(club, event)


async def test_revoked_link_is_not_found(club):
    event = await club.create_event()
    url = await enable_link(club, event)

    await club.captain.delete(build_link_path(event))

    assert (await fetch_url(club, url)).status_code == 404


async def test_enabling_after_revocation_creates_a_new_link(club):
    event = await club.create_event()
    revoked_url = await enable_link(club, event)
    await club.captain.delete(build_link_path(event))

    assert await enable_link(club, event) != revoked_url


async def test_revocation_keeps_the_link_of_another_series(club):
    url = await enable_link(club, await club.create_event())

    await club.captain.delete(build_link_path(await club.create_event(name="Other")))

    assert (await fetch_url(club, url)).status_code == 200
