"""What a committed transaction tells the socket handlers of every server process."""

from typing import Literal

from upcourt.schemas.base import Schema


class GroupChanged(Schema):
    """League data of `group_id` changed, so its open screens are stale."""

    type: Literal["group:changed"] = "group:changed"
    group_id: int


class AccessChanged(Schema):
    """A token of `user_id` was revoked, or the user joined or left a group."""

    type: Literal["access:changed"] = "access:changed"
    user_id: int


Broadcast = GroupChanged | AccessChanged
