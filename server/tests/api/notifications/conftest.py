import pytest

from tests.support.notifications import NotificationJobs


@pytest.fixture
def jobs(runtime, fakes):
    return NotificationJobs(runtime, fakes)


@pytest.fixture
async def player(club):
    return await club.add_player("Sam")


@pytest.fixture
async def event(club):
    """Has two spots. Its steps are due 120, 48 and 24 hours before Tue 12 Jan, 19:00."""
    return await club.create_event(playType="singles", courts=1, weeks=1)


@pytest.fixture
async def invited_player(player, event, jobs):
    """A player whose invite to `event` is queued and not yet sent."""
    await jobs.run_before(event, hours=120)
    return player
