import hmac

from upcourt.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return a hex digest that cannot be reversed or forged without `settings.secret_key`."""
    secret_key = settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()
