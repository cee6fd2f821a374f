"""Blocks between users."""

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, delete, exists, or_, select
from sqlalchemy.dialects.mysql import insert

from upcourt.errors import ConflictError, ForbiddenError
from upcourt.models.accounts import User
from upcourt.models.chat import HiddenSender, UserBlock
from upcourt.models.groups import Membership
from upcourt.schemas.moderation import BlockedUser, BlockedUserList
from upcourt.services.context import Context

UserIdOperand = SQLColumnExpression[int | None] | int | None


def has_blocked(blocker_id: UserIdOperand, blocked_id: UserIdOperand) -> ColumnElement[bool]:
    return exists().where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)


HIDDEN_SENDERS_INSERT = (
    insert(HiddenSender)
    .from_select(
        ["blocker_id", "member_id"],
        select(UserBlock.blocker_id, Membership.id)
        .join(Membership, Membership.user_id == UserBlock.blocked_id)
        .where(UserBlock.blocked_id == bindparam("user_id")),
    )
    .on_duplicate_key_update(member_id=HiddenSender.member_id)
)

BLOCKED_MEMBER_IDS_QUERY = (
    select(Membership.id)
    .join(HiddenSender)
    .where(
        Membership.group_id == bindparam("group_id"),
        HiddenSender.blocker_id == bindparam("user_id"),
    )
)


async def block_member(context: Context, blocker: Membership, member: Membership) -> None:
    if member.id == blocker.id:
        raise ConflictError("cannot_block", "You can’t block yourself.")
    if member.user_id is None:
        raise ConflictError("cannot_block", "This member has no account, so can’t message you.")
    await context.db.execute(
        insert(UserBlock)
        .values(blocker_id=blocker.user_id, blocked_id=member.user_id)
        .on_duplicate_key_update(blocked_id=member.user_id)
    )
    await hide_sender_from_blockers(context, member.user_id)


async def hide_sender_from_blockers(context: Context, user_id: int | None) -> None:
    """Extend each block of `user_id` to all of that user's memberships, new ones included."""
    connection = await context.db.connection()
    await connection.execute(HIDDEN_SENDERS_INSERT, {"user_id": user_id})


async def unblock_user(context: Context, blocker_id: int, blocked_id: int) -> None:
    await context.db.execute(
        delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id)
    )
    member_ids = select(Membership.id).filter_by(user_id=blocked_id)
    await context.db.execute(
        delete(HiddenSender).where(
            HiddenSender.blocker_id == blocker_id, HiddenSender.member_id.in_(member_ids)
        )
    )


async def list_blocked_users(context: Context, blocker_id: int) -> BlockedUserList:
    rows = await context.db.execute(
        select(User.id, User.display_name)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id)
        .order_by(User.display_name)
    )
    return BlockedUserList(items=[BlockedUser.model_validate(row) for row in rows])


async def load_blocked_member_ids(context: Context, blocker: Membership) -> list[int]:
    member_ids = await context.db.scalars(
        BLOCKED_MEMBER_IDS_QUERY, {"group_id": blocker.group_id, "user_id": blocker.user_id}
    )
    return list(member_ids)


async def require_reachable(context: Context, sender: Membership, recipient: Membership) -> None:
    """Refuse a direct message. Every cause has the same reply, which keeps a block private."""
    is_blocked = or_(
        has_blocked(sender.user_id, recipient.user_id),
        has_blocked(recipient.user_id, sender.user_id),
    )
    if (
        recipient.user_id in (None, sender.user_id)
        or recipient.removed_at is not None
        or await context.db.scalar(select(is_blocked))
    ):
        raise ForbiddenError("member_unreachable", "You can’t message this member.")
