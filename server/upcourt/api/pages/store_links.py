from dataclasses import dataclass

from upcourt.settings import Settings


@dataclass(frozen=True)
class StoreLink:
    device_name: str
    store_name: str
    url: str


def list_store_links(settings: Settings) -> list[StoreLink]:
    """Return a link for each store whose listing is configured."""
    stores = [
        ("iPhone", "App Store", settings.app_store_url),
        ("Android", "Google Play", settings.play_store_url),
    ]
    return [StoreLink(device, store, str(url)) for device, store, url in stores if url]
