async def test_rename_updates_profile(api):
    user = await api.create_user("Ana")

    await user.patch("/me", {"displayName": " Ana  Ruiz "})

    assert (await user.get("/me"))["displayName"] == "Ana Ruiz"


async def test_rename_reorders_tied_standings(club):
    ana, _ = await club.add_players(["Ana", "Ben"])
    event = await club.create_event()

    await ana.patch("/me", {"displayName": "Carla"})

    standings = await club.get_standings(event)
    assert [row["displayName"] for row in standings] == ["Ben", "Carla", "Zoe Captain"]


async def test_rename_reports_long_name_at_its_field(api):
    user = await api.create_user()

    error = await user.patch("/me", {"displayName": "x" * 41}, expected_status=422)

    assert error["fields"] == {"displayName": "Use at most 40 characters."}
