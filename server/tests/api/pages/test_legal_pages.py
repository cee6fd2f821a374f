import pytest

PAGE_PATHS = ["/terms", "/privacy", "/support"]


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_names_operator_and_contact(api, path):
    page = await api.client.get(path)

    assert "Example Racket Club" in page.text
    assert '<a href="mailto:support@example.com">' in page.text


async def test_page_escapes_operator_name(api, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "operator_name", "<b>Ace & Co</b>")

    page = await api.client.get("/terms")

    assert "&lt;b&gt;Ace &amp; Co&lt;/b&gt;" in page.text
