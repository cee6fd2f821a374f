from fastapi import APIRouter
from sqlalchemy import select

from upcourt.api.dependencies import RequestContext

router = APIRouter(tags=["health"])


@router.get("/health/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "live"}


@router.get("/health/ready")
async def check_readiness(context: RequestContext) -> dict[str, str]:
    await context.db.execute(select(1))
    return {"status": "ready"}
