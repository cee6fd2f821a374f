from http import HTTPStatus

from fastapi.responses import HTMLResponse

from upcourt.services.templating import render_template

# Page addresses contain tokens: keep them out of referrers, frames and search engines.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def render_page(
    template_stem: str, status: HTTPStatus = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    html = render_template(f"pages/{template_stem}.html", **values)
    return HTMLResponse(html, status, PAGE_HEADERS)
