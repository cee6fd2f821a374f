from upcourt.models.accounts import User
from upcourt.schemas.auth import UserResponse
from upcourt.services.context import Context


async def get_profile(context: Context, user_id: int) -> UserResponse:
    return UserResponse.model_validate(await context.db.get_one(User, user_id))
