"""Maps every error to the reply `{code, message, fields?}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from upcourt.database_errors import DATABASE_OUTAGE_ERRORS
from upcourt.errors import AppError, UnavailableError
from upcourt.logs import describe_error
from upcourt.schemas.base import ErrorResponse

logger = structlog.get_logger()

# Keyed by Pydantic's error type, and formatted with the error's context.
VALIDATION_MESSAGES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length:,}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "value_error": "{error}",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    if error["type"] == "string_too_short" and error["ctx"]["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    template = VALIDATION_MESSAGES.get(error["type"], "This value isn’t valid.")
    return template.format(**error.get("ctx", {}))


def build_error_reply(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def report_database_outage(error: Exception) -> UnavailableError:
    """Log `error`, and return the error for the client."""
    logger.warning("database_unavailable", cause=describe_error(error))
    return UnavailableError()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_error_reply(error.status, ErrorResponse.model_validate(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields: dict[str, str] = {}
        for detail in error.errors():
            match detail["loc"]:
                case (_, str(field_name), *_):
                    fields.setdefault(field_name, describe_validation_error(detail))
        message = describe_validation_error(error.errors()[0])
        body = ErrorResponse(code="invalid_input", message=message, fields=fields or None)
        return build_error_reply(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_reply(error.status_code, ErrorResponse(code=code, message=error.detail))

    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        return await handle_app_error(request, report_database_outage(error))

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
