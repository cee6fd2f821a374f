"""Production logging: one JSON object per line, for the server and its libraries."""

import logging
import sys
import traceback

import structlog
from sqlalchemy.exc import DBAPIError
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def describe_error(error: BaseException) -> str:
    """Return the type of `error` and any MySQL error number. Its message may quote user input."""
    if isinstance(error, DBAPIError) and error.orig:
        match error.orig.args:
            case (int(error_number), *_):
                return f"{type(error).__name__} {error_number}"
    return type(error).__name__


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )
    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            renderer,
            foreign_pre_chain=[structlog.stdlib.add_logger_name, _keep_first_line, *processors],
        )
    )
    # Below WARNING, uvicorn and httpx log URLs, which contain link tokens and device tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
    logging.captureWarnings(True)
    # MySQL's warnings quote column values.
    logging.getLogger("asyncmy").setLevel(logging.ERROR)


def _keep_first_line(logger: WrappedLogger, method_name: str, entry: EventDict) -> EventDict:
    """asyncio appends the repr of a failed task, which includes the message of its exception."""
    return {**entry, "event": entry["event"].partition("\n")[0]}


def _format_exception(exc_info: ExcInfo) -> str:
    return "\n".join(_list_traceback_lines(exc_info[1]))


def _list_traceback_lines(error: BaseException) -> list[str]:
    lines = [describe_error(error)]
    for frame, line_number in traceback.walk_tb(error.__traceback__):
        lines.append(f"  {frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}")
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in causes:
        if cause:
            lines += _list_traceback_lines(cause)
    return lines
