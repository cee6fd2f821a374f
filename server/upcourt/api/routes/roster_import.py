from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from upcourt.api.authorization import GroupForCaptain
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.roster_import import ImportPreview, ImportRequest, ImportResponse
from upcourt.services.roster_import import importing

router = APIRouter(tags=["members"])


@router.post("/groups/{group_id}/members/import-preview")
async def preview_import(
    access: GroupForCaptain,
    context: RequestContext,
    file: UploadFile | None = None,
    text: Annotated[str, Form()] = "",
) -> ImportPreview:
    """Read a roster from `file`, or else from `text`. Saves nothing."""
    source = await file.read() if file else text
    return await importing.preview_import(context, access.member, source)


@router.post("/groups/{group_id}/members/import")
async def import_members(
    body: ImportRequest, access: GroupForCaptain, context: RequestContext
) -> ImportResponse:
    return await importing.import_members(context, access.member, body.items)
