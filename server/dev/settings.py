import os

from pydantic import HttpUrl, SecretStr

from upcourt.settings import Settings

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/upcourt_dev"
DEFAULT_PORT = 8000
SECRET_KEY = "development-only-secret-key-0000"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_port() -> int:
    return int(os.environ.get("PORT", DEFAULT_PORT))


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(SECRET_KEY),
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", f"http://localhost:{get_port()}")),
        operator_name="Example Racket Club",
        support_email="support@example.com",
        app_store_url=HttpUrl("https://example.com/app-store"),
        play_store_url=HttpUrl("https://example.com/play-store"),
        password_hash_rounds=4,
    )
