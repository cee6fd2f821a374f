"""The transaction and the caller of a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from upcourt.errors import ForbiddenError, InvalidTokenError
from upcourt.services.accounts.tokens import Caller, authenticate_token
from upcourt.services.context import Context, open_transaction


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with open_transaction(request.app.state.runtime) as context:
        yield context


# With the default scope FastAPI would commit after the response, hiding a failed commit.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_caller(credentials: BearerCredentials, context: RequestContext) -> Caller:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(context, credentials.credentials)


SignedInCaller = Annotated[Caller, Depends(authenticate_caller)]


async def require_confirmed_email(caller: SignedInCaller) -> Caller:
    if not caller.email_verified:
        raise ForbiddenError("email_unconfirmed", "Confirm your email first.")
    return caller


ConfirmedCaller = Annotated[Caller, Depends(require_confirmed_email)]


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
