import pytest

from tests.support.results import publish_match


@pytest.fixture
async def match(club):
    return await publish_match(club)
