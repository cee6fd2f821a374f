"""The scheduled job that deletes expired tokens, codes, counters and unconfirmed accounts."""

from datetime import timedelta

from sqlalchemy import delete

from upcourt.models.accounts import AuthToken, EmailCode, RateLimitCounter, User
from upcourt.services.accounts.tokens import IDLE_LIFETIME
from upcourt.services.context import open_transaction
from upcourt.services.runtime import Runtime

UNCONFIRMED_ACCOUNT_LIFETIME = timedelta(days=30)


async def delete_expired_account_data(runtime: Runtime) -> None:
    current_time = runtime.gateways.clock.get_current_time()
    statements = [
        delete(AuthToken).where(AuthToken.last_used_at <= current_time - IDLE_LIFETIME),
        delete(EmailCode).where(EmailCode.expires_at <= current_time),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time),
        delete(User).where(
            ~User.email_verified, User.created_at <= current_time - UNCONFIRMED_ACCOUNT_LIFETIME
        ),
    ]
    # One transaction each, because requests lock these tables in a different order.
    for statement in statements:
        async with open_transaction(runtime) as context:
            await context.db.execute(statement)
