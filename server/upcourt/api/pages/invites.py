from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from upcourt.api.dependencies import RequestContext
from upcourt.api.pages.rendering import render_page
from upcourt.api.pages.store_links import list_store_links
from upcourt.domain.invite_codes import has_invite_code_format, normalize_invite_code

router = APIRouter(include_in_schema=False)


@router.get("/join/{typed_code}")
async def show_invite_page(typed_code: str, context: RequestContext) -> HTMLResponse:
    # Looking up the group would let anonymous callers test codes past the limit on wrong codes.
    code = normalize_invite_code(typed_code)
    if not has_invite_code_format(code):
        return render_page(
            "message",
            HTTPStatus.NOT_FOUND,
            heading="This link isn’t complete",
            message="Ask your captain to send the invite link again.",
        )
    return render_page("invite", code=code, store_links=list_store_links(context.settings))
