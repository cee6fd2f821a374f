from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.courts import CourtDraft, PublishCourtsRequest, SaveCourtsRequest
from upcourt.services.courts import drafts, publishing

router = APIRouter(tags=["courts"])


@router.get("/events/{event_id}/courts")
async def get_court_draft(access: EventForCaptain, context: RequestContext) -> CourtDraft:
    return await drafts.get_draft(context, access.resource)


@router.post("/events/{event_id}/assign")
async def propose_courts(
    access: EventForCaptain, context: RequestContext, version: int | None = None
) -> CourtDraft:
    return await drafts.propose_draft(context, access.resource, version)


@router.put("/events/{event_id}/courts")
async def save_courts(
    body: SaveCourtsRequest, access: EventForCaptain, context: RequestContext
) -> CourtDraft:
    return await drafts.save_draft(context, access.resource, body)


@router.post("/events/{event_id}/publish")
async def publish_courts(
    body: PublishCourtsRequest, access: EventForCaptain, context: RequestContext
) -> CourtDraft:
    return await publishing.publish_draft(context, access.resource, body.version)
