"""Turns on the public link of a series, and opens it without signing in."""

from urllib.parse import urlsplit


def build_link_path(event):
    return f"/series/{event['seriesId']}/public-link"


async def enable_link(club, event):
    return (await club.captain.put(build_link_path(event)))["url"]


async def fetch_url(club, url):
    return await club.api.client.get(urlsplit(url).path)
