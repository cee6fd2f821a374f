from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from upcourt.api.dependencies import RequestContext
from upcourt.api.pages.rendering import render_page
from upcourt.services.sharing.public_links import PAGE_PATH
from upcourt.services.sharing.public_page import load_public_page

router = APIRouter(include_in_schema=False)


@router.get(PAGE_PATH)
async def show_series_page(token: str, context: RequestContext) -> HTMLResponse:
    page = await load_public_page(context, token)
    if page is None:
        return render_page(
            "message",
            HTTPStatus.NOT_FOUND,
            heading="This page isn’t available",
            message="The link may have been turned off. Ask your captain for a new one.",
        )
    return render_page("series/page", page=page)
