from fastapi import APIRouter

from upcourt.api.authorization import GroupForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.home import HomeResponse
from upcourt.services.home import overview

router = APIRouter(tags=["home"])


@router.get("/groups/{group_id}/home")
async def get_home(access: GroupForMember, context: RequestContext) -> HomeResponse:
    return await overview.get_home(context, access.member)
