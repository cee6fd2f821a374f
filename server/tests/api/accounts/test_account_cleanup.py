from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.accounts import receive_code
from upcourt.models.accounts import AuthToken, EmailCode, RateLimitCounter, User
from upcourt.services.accounts.cleanup import delete_expired_account_data


async def count_rows(runtime, model):
    async with runtime.engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (EmailCode, timedelta(minutes=20), 1),
        (EmailCode, timedelta(minutes=30), 0),
        (RateLimitCounter, timedelta(minutes=50), 2),
        (RateLimitCounter, timedelta(hours=1), 0),
        (User, timedelta(days=29), 1),
        (User, timedelta(days=30), 0),
    ],
)
async def test_rows_of_unconfirmed_sign_up_are_deleted_once_expired(
    api, fakes, model, age, expected_row_count
):
    await receive_code(api, (await api.sign_up()).email)
    fakes.clock.advance_time(age)

    await delete_expired_account_data(api.runtime)

    assert await count_rows(api.runtime, model) == expected_row_count


@pytest.mark.parametrize(
    ("model", "idle_days", "expected_row_count"),
    [(AuthToken, 179, 1), (AuthToken, 180, 0), (User, 1000, 1)],
)
async def test_idle_account_loses_only_its_expired_token(
    api, fakes, model, idle_days, expected_row_count
):
    await api.create_user()
    fakes.clock.advance_time(timedelta(days=idle_days))

    await delete_expired_account_data(api.runtime)

    assert await count_rows(api.runtime, model) == expected_row_count
