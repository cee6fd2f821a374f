"""`/dev` routes that inspect and control the stand-ins."""

from http import HTTPStatus
from ipaddress import ip_address

from fastapi import APIRouter, Depends
from pydantic import AwareDatetime

from dev.fakes import Fakes, SentPush
from upcourt.api.dependencies import IpAddress
from upcourt.errors import NotFoundError
from upcourt.gateways.mail import Email
from upcourt.jobs.scheduler import INTERVAL_MINUTES_BY_JOB
from upcourt.schemas.base import Schema
from upcourt.services.notifications.deliveries import send_due_deliveries
from upcourt.services.runtime import Runtime


class ClockRequest(Schema):
    current_time: AwareDatetime


async def require_loopback_caller(caller_address: IpAddress) -> None:
    if not ip_address(caller_address).is_loopback:
        raise NotFoundError


def create_dev_router(runtime: Runtime, fakes: Fakes) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_caller)]
    )

    @router.get("/mail")
    async def list_mail(recipient: str | None = None) -> dict[str, list[Email]]:
        emails = fakes.mail.sent_emails
        return {"items": [email for email in emails if recipient in (None, email.recipient)]}

    @router.get("/pushes")
    async def list_pushes() -> dict[str, list[SentPush]]:
        return {"items": fakes.push.sent_pushes}

    @router.post("/clock", status_code=HTTPStatus.NO_CONTENT)
    async def set_clock(body: ClockRequest) -> None:
        fakes.clock.set_current_time(body.current_time)

    @router.post("/jobs/run", status_code=HTTPStatus.NO_CONTENT)
    async def run_jobs() -> None:
        for run_job in INTERVAL_MINUTES_BY_JOB:
            await run_job(runtime)
        await send_due_deliveries(runtime)

    return router
