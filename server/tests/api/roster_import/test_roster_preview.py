import pytest

from tests.support.roster import get_roster, import_players

ANA = {"displayName": "Ana Muñoz", "email": "ana@example.com"}
BEN = {"displayName": "Ben O'Hara", "email": None}
WIDE_ROW = b"ab," * 120 + b"\n"
LONG_ROW = b"Ana " * 250 + b"\n"


async def request_preview(club, source):
    """Upload `source` as a file if it is bytes, else as text."""
    part = (
        {"file": ("roster.csv", source)} if isinstance(source, bytes) else {"text": (None, source)}
    )
    return await club.api.client.post(
        f"/groups/{club.group_id}/members/import-preview",
        files=part,
        headers={"Authorization": f"Bearer {club.captain.token}"},
    )


async def preview_items(club, source):
    return (await request_preview(club, source)).raise_for_status().json()["items"]


async def test_preview_separates_invitees_from_guests(club):
    data = "Name;Email\nAna Muñoz; Ana@Example.com\nBen O'Hara;\n".encode("cp1252")

    assert await preview_items(club, data) == [
        {**ANA, "status": "invite", "note": None},
        {**BEN, "status": "guest", "note": None},
    ]


async def test_preview_saves_nothing(club):
    roster = await get_roster(club)

    await preview_items(club, "ana@example.com\nBen")

    assert await get_roster(club) == roster


async def test_preview_recognizes_members_and_invitees(club):
    await import_players(club, [ANA, BEN])

    items = await preview_items(club, f"{club.captain.email}\nben o’hara\nana@example.com")

    assert [item["status"] for item in items] == [
        "alreadyMember",
        "alreadyMember",
        "alreadyInvited",
    ]


@pytest.mark.parametrize(
    ("line", "expected_note"),
    [
        ("Cy cy@example", "Line 3: “cy@example” isn’t a valid email address."),
        ("C" * 41, "Line 3: a name can have up to 40 characters."),
        ("07700 900123", "Line 3: this doesn’t look like a name or an email address."),
        ("ANA", "Listed twice. If they are two people, add a surname or an initial."),
    ],
)
async def test_unreadable_row_has_a_reason(club, line, expected_note):
    _, item = await preview_items(club, f"Ana\n\n{line}")

    assert (item["status"], item["note"]) == ("unreadable", expected_note)


async def test_repeated_address_is_listed_once(club):
    items = await preview_items(club, "ANA@example.com\nAna Muñoz <ana@example.com>")

    assert items == [{**ANA, "status": "invite", "note": None}]


async def test_second_person_with_a_shared_address_becomes_a_guest(club):
    _, item = await preview_items(club, "Ana,home@example.com\nBen,home@example.com")

    assert (item["displayName"], item["email"], item["status"]) == ("Ben", None, "guest")


@pytest.mark.parametrize(
    ("data", "expected_status", "expected_text"),
    [
        pytest.param(b"%PDF-1.7", 422, "pick CSV", id="pdf"),
        pytest.param(b"Name,Email\n", 422, "no players", id="empty"),
        pytest.param(b'Ana\n"Ben\nCy', 422, "line 2", id="unclosed_quote"),
        pytest.param(b"Ana\n" * 6_000, 422, "5,000 rows", id="row_limit"),
        pytest.param(WIDE_ROW * 300, 422, "25,000 cells", id="cell_limit"),
        pytest.param(b"Name,Email\n" + WIDE_ROW * 300, 422, "25,000 cells", id="short_header"),
        pytest.param(LONG_ROW * 300, 422, "250 KB", id="text_limit"),
        pytest.param(b"a" * (2 * 1024 * 1024 + 1), 413, "2 MB", id="size_limit"),
    ],
)
async def test_rejected_file_names_the_cause(club, data, expected_status, expected_text):
    response = await request_preview(club, data)

    assert response.status_code == expected_status
    assert expected_text in response.json()["message"]


async def test_file_can_exceed_the_default_body_limit(club):
    rows = "".join(f"Player {index},{'note ' * 200}\n" for index in range(300))

    assert len(await preview_items(club, f"Name,Notes\n{rows}".encode())) == 300


async def test_61st_preview_in_an_hour_is_refused(club):
    for _ in range(60):
        await preview_items(club, "Ana")

    response = await request_preview(club, "Ana")

    assert response.status_code == 429
