import pytest

from upcourt.gateways.code_generator import RandomCodeGenerator
from upcourt.main import create_production_app, load_settings

# Creating the app opens no connection.
REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql://upcourt@database.invalid/upcourt",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://upcourt.invalid",
    "OPERATOR_NAME": "Example Racket Club",
    "SUPPORT_EMAIL": "support@upcourt.invalid",
    "SMTP_HOST": "smtp.invalid",
    "MAIL_FROM": "upcourt@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_production_app_generates_random_codes():
    gateways = create_production_app(load_settings()).state.runtime.gateways

    assert isinstance(gateways.code_generator, RandomCodeGenerator)


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_production_app_exits_naming_missing_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit, match=variable_name):
        load_settings()


def test_production_app_exits_on_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", "database.invalid"),
        ("DATABASE_URL", "postgresql://database.invalid/upcourt"),
        ("DATABASE_URL", "mysql://database.invalid"),
        ("PUBLIC_URL", "https://upcourt.invalid/api"),
        ("REDIS_URL", "redis.invalid:6379"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_production_app_exits_naming_invalid_variable(monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit, match=variable_name):
        load_settings()
