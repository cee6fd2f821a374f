"""`python -m dev.openapi` prints the OpenAPI document. It needs no database."""

import json

from fastapi import FastAPI

from upcourt.api.router import include_routers
from upcourt.app import API_TITLE, API_VERSION


def main() -> None:
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    include_routers(app)
    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    main()
