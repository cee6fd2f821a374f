"""Creating and editing groups."""

from sqlalchemy import exists, select

from upcourt.domain.enums import Role
from upcourt.domain.invite_codes import generate_invite_code
from upcourt.models.accounts import User
from upcourt.models.groups import Group, Membership
from upcourt.schemas.groups import GroupRequest, GroupResponse
from upcourt.services.context import Context


async def create_group(context: Context, user_id: int, request: GroupRequest) -> GroupResponse:
    user = await context.db.get_one(User, user_id)
    group = Group(
        name=request.name,
        sport=request.sport,
        description=request.description,
        invite_code=await generate_unused_invite_code(context),
        created_by_id=user.id,
        created_at=context.get_current_time(),
    )
    context.db.add(group)
    await context.db.flush()
    captain = Membership(
        group_id=group.id,
        user_id=user.id,
        display_name=user.display_name,
        role=Role.CAPTAIN,
        joined_at=group.created_at,
    )
    context.db.add(captain)
    await context.db.flush()
    context.mark_access_changed(user.id)
    return build_group_response(context, group, captain)


def update_group(
    context: Context, group: Group, member: Membership, request: GroupRequest
) -> GroupResponse:
    group.name = request.name
    group.sport = request.sport
    group.description = request.description
    context.mark_group_changed(group.id)
    return build_group_response(context, group, member)


async def regenerate_invite_code(
    context: Context, group: Group, member: Membership
) -> GroupResponse:
    group.invite_code = await generate_unused_invite_code(context)
    context.mark_group_changed(group.id)
    return build_group_response(context, group, member)


async def generate_unused_invite_code(context: Context) -> str:
    while True:
        invite_code = generate_invite_code()
        if not await context.db.scalar(select(exists().where(Group.invite_code == invite_code))):
            return invite_code


def build_group_response(context: Context, group: Group, member: Membership) -> GroupResponse:
    return GroupResponse(
        id=group.id,
        name=group.name,
        sport=group.sport,
        description=group.description,
        invite_code=group.invite_code,
        invite_url=build_invite_url(context, group),
        my_member_id=member.id,
        my_role=member.role,
    )


def build_invite_url(context: Context, group: Group) -> str:
    return context.settings.build_public_url(f"/join/{group.invite_code}")
