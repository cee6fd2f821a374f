"""The database errors after which the same request may succeed."""

from typing import Protocol

from sqlalchemy import exc

DATABASE_OUTAGE_ERRORS = (
    # A deadlock, a lock wait timeout, or a refused or lost connection.
    exc.OperationalError,
    # A statement on a connection that is already closed.
    exc.InterfaceError,
    # The unrequested packet with which MySQL closes a connection.
    exc.InternalError,
    # An exhausted pool.
    exc.TimeoutError,
)


class ExceptionContext(Protocol):
    """SQLAlchemy's class of this name has empty __slots__, so mypy refuses assignments to it."""

    original_exception: BaseException
    is_disconnect: bool


def convert_closed_transport_error(context: ExceptionContext) -> None:
    """After a TCP reset uvloop raises RuntimeError, which the driver does not convert."""
    error = context.original_exception
    if isinstance(error, RuntimeError) and "the handler is closed" in str(error):
        context.is_disconnect = True
        raise exc.OperationalError(None, None, error, connection_invalidated=True)
