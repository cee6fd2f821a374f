"""Replace the addresses of removed members by email with keyed hashes"""

import hmac
import os
import sys

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    connection = op.get_bind()
    members = connection.execute(
        sa.text(
            "SELECT id, email FROM membership WHERE removed_at IS NOT NULL AND email LIKE '%@%'"
        )
    )
    for member_id, email in members.all():
        connection.execute(
            sa.text("UPDATE membership SET email = :address_hash WHERE id = :member_id"),
            {"address_hash": hash_address(email), "member_id": member_id},
        )


def hash_address(email: str) -> str:
    secret_key = os.environ.get("SECRET_KEY")
    if not secret_key:
        sys.exit(
            "Revision 0002 hashes addresses: set SECRET_KEY to the server's key and run again."
        )
    return hmac.new(secret_key.encode(), f"removed_member:{email}".encode(), "sha256").hexdigest()
