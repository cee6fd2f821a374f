"""The files with which iOS and Android verify that invite links may open the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from upcourt.api.dependencies import RequestContext

ANDROID_PACKAGE_NAME = "app.upcourt"

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: RequestContext) -> JSONResponse:
    app_id = context.settings.ios_app_id
    detail = {"appIDs": [app_id], "components": [{"/": "/join/*"}]}
    return JSONResponse({"applinks": {"details": [detail] if app_id else []}})


@router.get("/assetlinks.json")
async def get_android_asset_links(context: RequestContext) -> JSONResponse:
    fingerprint = context.settings.android_certificate_fingerprint
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": [fingerprint],
        },
    }
    return JSONResponse([statement] if fingerprint else [])
