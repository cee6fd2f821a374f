"""Errors that reach the caller. `message` and the values of `fields` are text for app users."""

from http import HTTPStatus


class AppError(Exception):
    status: HTTPStatus

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class InvalidTokenError(AppError):
    """The only 401: the app signs the user out when it receives one."""

    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("invalid_token", "Please sign in again.")


class ForbiddenError(AppError):
    status = HTTPStatus.FORBIDDEN


class MembershipRemovedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("membership_removed", "You are no longer in this group")


class NotFoundError(AppError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str = "We couldn’t find that. It may have been deleted.") -> None:
        super().__init__("not_found", message)


class ConflictError(AppError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(AppError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    """`field_name` is the camelCase name of the request field."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("invalid_input", message, {field_name: message})


class RateLimitError(AppError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str) -> None:
        super().__init__("rate_limited", message)


class UnavailableError(AppError):
    """A temporary failure: the app's outbox repeats the request."""

    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("unavailable", "Upcourt is busy. Please try again.")
