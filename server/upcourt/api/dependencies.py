"""The transaction and the caller of a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from upcourt.errors import InvalidTokenError
from upcourt.services.accounts.tokens import (
    Caller,
    decode_token_id,
    load_caller,
    require_confirmed_email,
)
from upcourt.services.context import Context, open_transaction


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with open_transaction(request.app.state.runtime) as context:
        yield context


# With the default scope FastAPI would commit after the response, hiding a failed commit.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def read_token_id(credentials: BearerCredentials, request: Request) -> str:
    if credentials is None:
        raise InvalidTokenError
    return decode_token_id(request.app.state.runtime.settings, credentials.credentials)


# Correctly signed, but possibly revoked. `load_caller` and `load_access` check that.
TokenId = Annotated[str, Depends(read_token_id)]


async def authenticate_caller(token_id: TokenId, context: RequestContext) -> Caller:
    return await load_caller(context, token_id)


SignedInCaller = Annotated[Caller, Depends(authenticate_caller)]


async def authenticate_confirmed_caller(caller: SignedInCaller) -> Caller:
    require_confirmed_email(caller)
    return caller


ConfirmedCaller = Annotated[Caller, Depends(authenticate_confirmed_caller)]


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
