"""`python -m upcourt` runs one production server process."""

from contextlib import suppress

import structlog

from upcourt.http_server import build_server_config, run_http_server
from upcourt.logs import configure_logging
from upcourt.main import create_production_app, load_settings
from upcourt.migrate import require_current_schema

logger = structlog.get_logger()


def main() -> None:
    settings = load_settings()
    configure_logging(settings.log_level)
    require_current_schema(settings.database_url)
    config = build_server_config(create_production_app(settings), settings)
    logger.info("server_starting", bind_address=settings.bind_address, port=settings.port)
    # uvicorn raises the signal again after it has shut down.
    with suppress(KeyboardInterrupt):
        run_http_server(config)


if __name__ == "__main__":
    main()
