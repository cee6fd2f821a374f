from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from upcourt.api.authorization import SeriesForCaptain, SeriesForMember
from upcourt.api.dependencies import RequestContext
from upcourt.domain.spreadsheets import DecimalSeparator
from upcourt.schemas.sharing import CsvFile, PublicLinkResponse
from upcourt.services.sharing import exports, public_links

router = APIRouter(prefix="/series/{series_id}", tags=["sharing"])

DecimalSeparatorQuery = Annotated[DecimalSeparator, Query(alias="decimalSeparator")]


@router.get("/public-link")
async def get_public_link(access: SeriesForCaptain, context: RequestContext) -> PublicLinkResponse:
    return await public_links.get_public_link(context, access.resource)


@router.put("/public-link")
async def enable_public_link(
    access: SeriesForCaptain, context: RequestContext
) -> PublicLinkResponse:
    return await public_links.enable_public_link(context, access.resource)


@router.delete("/public-link", status_code=HTTPStatus.NO_CONTENT)
async def revoke_public_link(access: SeriesForCaptain, context: RequestContext) -> None:
    await public_links.revoke_public_link(context, access.resource)


@router.get("/exports/standings")
async def export_standings(
    access: SeriesForMember, context: RequestContext, decimal_separator: DecimalSeparatorQuery = "."
) -> CsvFile:
    return await exports.export_standings(context, access.resource, decimal_separator)


@router.get("/exports/results")
async def export_results(
    access: SeriesForMember, context: RequestContext, decimal_separator: DecimalSeparatorQuery = "."
) -> CsvFile:
    return await exports.export_results(context, access.resource, decimal_separator)
