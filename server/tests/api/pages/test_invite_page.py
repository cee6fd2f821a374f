async def test_invite_url_opens_page_with_code_and_app_link(api, club):
    [group] = (await club.captain.get("/groups"))["items"]

    page = await api.client.get(group["inviteUrl"])

    assert f">{club.invite_code}<" in page.text
    assert f'href="upcourt://join/{club.invite_code}"' in page.text


async def test_invite_page_is_the_same_for_an_unused_code(api, club):
    page = await api.client.get(f"/join/{club.invite_code}")

    unused_code_page = await api.client.get("/join/k7m4qx")

    assert unused_code_page.text == page.text.replace(club.invite_code, "K7M4QX")


async def test_invite_page_rejects_truncated_code(api):
    page = await api.client.get("/join/K7M4")

    assert page.status_code == 404
    assert "This link isn’t complete" in page.text


async def test_invite_page_links_to_both_stores(api):
    page = await api.client.get("/join/K7M4QX")

    assert 'href="https://example.com/app-store"' in page.text
    assert 'href="https://example.com/play-store"' in page.text


async def test_invite_page_omits_a_store_without_a_url(api, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "play_store_url", None)

    page = await api.client.get("/join/K7M4QX")

    assert "App Store" in page.text
    assert "Google Play" not in page.text
