"""An HTTP client that calls the API as one user."""

from dataclasses import dataclass

from httpx import AsyncClient

from dev.seed.accounts import create_confirmed_user
from upcourt.services.accounts.tokens import issue_token
from upcourt.services.context import open_transaction
from upcourt.services.runtime import Runtime

PASSWORD = "correct horse"


@dataclass
class ApiUser:
    """Each call asserts the status (2xx unless `expected_status` is given) and returns the JSON."""

    client: AsyncClient
    token: str | None = None
    email: str | None = None
    user_id: int | None = None
    member_id: int | None = None

    async def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return await self.client.request(method, path, json=body, headers=headers)

    async def request_json(self, method, path, body=None, expected_status=None):
        response = await self.send_request(method, path, body)
        description = f"{method} {path} returned {response.status_code}: {response.text}"
        if expected_status is None:
            assert response.is_success, description
        else:
            assert response.status_code == expected_status, description
        return response.json() if response.content else None

    async def get(self, path, *, expected_status=None):
        return await self.request_json("GET", path, None, expected_status)

    async def post(self, path, body=None, *, expected_status=None):
        return await self.request_json("POST", path, body, expected_status)

    async def put(self, path, body=None, *, expected_status=None):
        return await self.request_json("PUT", path, body, expected_status)

    async def patch(self, path, body=None, *, expected_status=None):
        return await self.request_json("PATCH", path, body, expected_status)

    async def delete(self, path, body=None, *, expected_status=None):
        return await self.request_json("DELETE", path, body, expected_status)


@dataclass
class Api:
    client: AsyncClient
    runtime: Runtime
    user_count: int = 0

    @property
    def anonymous(self):
        return ApiUser(self.client)

    async def create_user(self, display_name="Sam", email=None):
        """Return a confirmed, signed-in user whose password is PASSWORD."""
        self.user_count += 1
        email = email or f"user{self.user_count}@example.com"
        async with open_transaction(self.runtime) as context:
            user = await create_confirmed_user(context, email, display_name, PASSWORD)
            return ApiUser(self.client, issue_token(context, user.id), email, user.id)

    async def sign_up(self, email="new@example.com"):
        """Return a signed-in user who has not confirmed `email`."""
        body = {"email": email, "password": PASSWORD, "displayName": "New Player"}
        session = await self.anonymous.post("/auth/signup", body)
        return ApiUser(self.client, session["token"], email, session["user"]["id"])
