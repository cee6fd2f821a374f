"""`python -m dev.openapi` prints the OpenAPI document. It needs no database."""

import json

from fastapi import FastAPI

from upcourt.api.router import router
from upcourt.app import API_TITLE, API_VERSION


def main() -> None:
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(router)
    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    main()
