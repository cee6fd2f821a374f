"""What a committed transaction tells the socket handlers of every server process."""

from typing import Literal

from upcourt.schemas.base import Schema
from upcourt.schemas.frames import ThreadFrame


class GroupChanged(Schema):
    """League data of `group_id` changed, so its open screens are stale."""

    type: Literal["group:changed"] = "group:changed"
    group_id: int


class AccessChanged(Schema):
    """A token of `user_id` was revoked, or the user joined or left a group."""

    type: Literal["access:changed"] = "access:changed"
    user_id: int


class ThreadChanged(Schema):
    """`frame` goes to the sockets of `user_ids`, whom the transaction has already authorized."""

    type: Literal["thread:changed"] = "thread:changed"
    user_ids: list[int]
    frame: ThreadFrame


Broadcast = GroupChanged | AccessChanged | ThreadChanged
