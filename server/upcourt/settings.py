"""Settings that every entry point needs, read from environment variables."""

from contextlib import suppress
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def check_database_url(database_url: str) -> str:
    with suppress(ArgumentError, ValueError):
        url = make_url(database_url)
        if url.get_backend_name() == "mysql" and url.database:
            return database_url
    raise ValueError("must have the form mysql://user:password@host:3306/database")


class Settings(BaseSettings):
    database_url: Annotated[str, AfterValidator(check_database_url)]
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    # Published on the terms, privacy and support pages.
    operator_name: str = Field(min_length=1)
    support_email: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
    # With these, invite links open the installed app instead of the invite page.
    ios_app_id: str | None = None
    android_certificate_fingerprint: str | None = None
    # The pages for people without the app link to these listings.
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    password_hash_rounds: int = Field(default=12, ge=4, le=31)

    @field_validator("public_url")
    @classmethod
    def require_domain_root(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/" or url.query or url.fragment:
            raise ValueError("must be the root of a domain, such as https://upcourt.example.com")
        return url

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
