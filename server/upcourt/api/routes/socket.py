import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket, WebSocketDisconnect

from upcourt.api.error_handlers import report_database_outage
from upcourt.api.sockets.hub import SocketHub
from upcourt.api.sockets.session import serve_socket
from upcourt.database_errors import DATABASE_OUTAGE_ERRORS
from upcourt.schemas.frames import SocketProtocol


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[dict[str, SocketHub]]:
    hub = SocketHub(app.state.runtime)
    broker = hub.runtime.gateways.broker
    broker.subscribe(hub.handle_broadcast)
    renewal = asyncio.create_task(hub.renew_connections_periodically())
    async with broker.connect(hub.close_connections):
        yield {"socket_hub": hub}
    renewal.cancel()


router = APIRouter(tags=["socket"], lifespan=run_hub)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket) -> None:
    try:
        await serve_socket(websocket, websocket.state.socket_hub)
    except* WebSocketDisconnect:
        pass
    except* DATABASE_OUTAGE_ERRORS as errors:
        # Returning closes the socket, after which the app reconnects.
        report_database_outage(errors.exceptions[0])


@router.get("/ws", responses={"1XX": {"model": SocketProtocol}})
async def require_socket_upgrade() -> None:
    """The WebSocket for chat and live updates. The 1XX response lists its frames."""
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED)
