"""The test logins in the repository's dev/accounts.json."""

from pathlib import Path
from typing import Literal

from sqlalchemy import NullPool, create_engine, exists, inspect, select

from upcourt.database import build_driver_url
from upcourt.models.accounts import User
from upcourt.schemas.base import Schema
from upcourt.services.accounts.passwords import hash_password
from upcourt.services.context import Context

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


class DemoAccount(Schema):
    email: str
    display_name: str
    role: Literal["captain", "player", "sub"]


class DemoAccounts(Schema):
    password: str
    accounts: list[DemoAccount]


def read_demo_accounts() -> DemoAccounts:
    return DemoAccounts.model_validate_json(ACCOUNTS_PATH.read_bytes())


def has_only_real_accounts(database_url: str) -> bool:
    """Return whether the database has users and none of them is a demo account."""
    demo_emails = [account.email for account in read_demo_accounts().accounts]
    engine = create_engine(build_driver_url(database_url, "pymysql"), poolclass=NullPool)
    with engine.connect() as connection:
        if not inspect(connection).has_table(User.__tablename__):
            return False
        has_demo_account = exists().where(User.email.in_(demo_emails))
        return bool(connection.scalar(select(exists(User.id) & ~has_demo_account)))


async def create_confirmed_user(
    context: Context, email: str, display_name: str, password: str
) -> User:
    user = User(
        email=email,
        display_name=display_name,
        password_hash=await hash_password(password, context.settings.password_hash_rounds),
        email_verified=True,
        created_at=context.get_current_time(),
    )
    context.db.add(user)
    await context.db.flush()
    return user
