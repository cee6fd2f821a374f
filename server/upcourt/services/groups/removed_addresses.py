"""The address of a member by email after a captain has removed them.

`Membership.email` then holds a keyed hash. That suffices to refuse the invite code to the same
person, and to restore their history when they are invited again.
"""

from sqlalchemy import ColumnElement

from upcourt.models.groups import Membership
from upcourt.services.hashing import compute_keyed_hash
from upcourt.settings import Settings


def hash_removed_address(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, f"removed_member:{email}")


def has_address(settings: Settings, email: str) -> ColumnElement[bool]:
    """Match the memberships by email of `email`, active or removed."""
    return Membership.email.in_([email, hash_removed_address(settings, email)])
