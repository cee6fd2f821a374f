"""Settings that every entry point needs, read from environment variables."""

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    # Published on the terms, privacy and support pages.
    operator_name: str = Field(min_length=1)
    support_email: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
    # With these, invite links open the installed app instead of the invite page.
    ios_app_id: str | None = None
    android_certificate_fingerprint: str | None = None
    password_hash_rounds: int = Field(default=12, ge=4, le=31)

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
