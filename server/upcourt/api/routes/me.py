from fastapi import APIRouter

from upcourt.api.dependencies import RequestContext, SignedInCaller
from upcourt.schemas.auth import UserResponse
from upcourt.services.accounts import profile

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_profile(caller: SignedInCaller, context: RequestContext) -> UserResponse:
    return await profile.get_profile(context, caller.user_id)
