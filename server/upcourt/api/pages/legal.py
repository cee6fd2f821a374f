"""The terms, privacy and support pages that the app and its store listings link to."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from upcourt.api.dependencies import RequestContext
from upcourt.api.pages.rendering import render_page
from upcourt.services.accounts.cleanup import UNCONFIRMED_ACCOUNT_LIFETIME
from upcourt.services.accounts.tokens import IDLE_LIFETIME
from upcourt.services.notifications.inbox import RETENTION_PERIOD
from upcourt.settings import Settings

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def show_terms_page(context: RequestContext) -> HTMLResponse:
    return _render_legal_page("terms", context.settings)


@router.get("/privacy")
async def show_privacy_page(context: RequestContext) -> HTMLResponse:
    return _render_legal_page("privacy", context.settings)


@router.get("/support")
async def show_support_page(context: RequestContext) -> HTMLResponse:
    return _render_legal_page("support", context.settings)


def _render_legal_page(page_name: str, settings: Settings) -> HTMLResponse:
    return render_page(
        f"legal/{page_name}",
        operator_name=settings.operator_name,
        support_email=settings.support_email,
        unconfirmed_account_days=UNCONFIRMED_ACCOUNT_LIFETIME.days,
        idle_session_days=IDLE_LIFETIME.days,
        notification_days=RETENTION_PERIOD.days,
    )
