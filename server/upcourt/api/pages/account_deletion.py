"""The web flow that the app stores require: email, then code, then confirmation."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from upcourt.api.dependencies import RequestContext
from upcourt.api.pages.rendering import render_page
from upcourt.errors import InvalidFieldError, RateLimitError
from upcourt.schemas.auth import DeleteAccountRequest
from upcourt.schemas.base import SingleLine, normalize_email
from upcourt.services.accounts import deletion_by_code

router = APIRouter(prefix="/delete-account", include_in_schema=False)

FormText = Annotated[str, SingleLine, Form()]


@router.get("")
async def show_email_form() -> HTMLResponse:
    return render_page("account_deletion/email", email="", error=None)


@router.post("")
async def submit_email_form(context: RequestContext, email: FormText = "") -> HTMLResponse:
    try:
        email = normalize_email(email)
    except ValueError as error:
        status = HTTPStatus.UNPROCESSABLE_ENTITY
        return render_page("account_deletion/email", status, email=email, error=error)
    try:
        await deletion_by_code.request_deletion_code(context, email)
    except RateLimitError as error:
        return _render_code_error(email, error)
    return render_page("account_deletion/code", email=email, error=None)


@router.post("/code")
async def submit_code_form(
    context: RequestContext, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        preview = await deletion_by_code.preview_deletion_with_code(context, email, code)
    except (InvalidFieldError, RateLimitError) as error:
        return _render_code_error(email, error)
    return render_page(
        "account_deletion/confirm", email=email, code=code, groups=preview.groups_to_delete
    )


@router.post("/confirm")
async def submit_confirmation_form(
    context: RequestContext,
    email: FormText = "",
    code: FormText = "",
    erase_messages: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    request = DeleteAccountRequest(erase_messages=erase_messages)
    try:
        await deletion_by_code.delete_account_with_code(context, email, code, request)
    except (InvalidFieldError, RateLimitError) as error:
        return _render_code_error(email, error)
    return render_page(
        "message", heading="Your account is deleted", message="Thanks for playing with Upcourt."
    )


@router.get("/cancelled")
async def show_cancellation_page() -> HTMLResponse:
    return render_page(
        "message", heading="Nothing was deleted", message="Your account is just as you left it."
    )


def _render_code_error(email: str, error: InvalidFieldError | RateLimitError) -> HTMLResponse:
    return render_page("account_deletion/code", error.status, email=email, error=error.message)
