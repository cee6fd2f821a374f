APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


async def test_apple_association_covers_only_invite_links(api, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "ios_app_id", "TEAM.app.upcourt")

    response = await api.client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.upcourt"], "components": [{"/": "/join/*"}]}
    ]


async def test_apple_association_is_empty_without_app_id(api):
    response = await api.client.get(APPLE_PATH)

    assert response.json() == {"applinks": {"details": []}}


async def test_asset_links_name_signing_certificate(api, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "android_certificate_fingerprint", "AB:CD")

    [statement] = (await api.client.get(ANDROID_PATH)).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.upcourt",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


async def test_asset_links_are_empty_without_fingerprint(api):
    response = await api.client.get(ANDROID_PATH)

    assert response.json() == []
