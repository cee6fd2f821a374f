from upcourt.models.accounts import User
from upcourt.schemas.auth import ProfileRequest, UserResponse
from upcourt.services.accounts.memberships import lock_user_memberships, rename_member
from upcourt.services.accounts.users import lock_user
from upcourt.services.context import Context


async def get_profile(context: Context, user_id: int) -> UserResponse:
    return UserResponse.model_validate(await context.db.get_one(User, user_id))


async def update_profile(context: Context, user_id: int, request: ProfileRequest) -> UserResponse:
    user = await lock_user(context, user_id)
    user.display_name = request.display_name
    for member in await lock_user_memberships(context, user_id):
        await rename_member(context, member, request.display_name)
    return UserResponse.model_validate(user)
