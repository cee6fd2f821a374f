import pytest

from tests.support.schedule_changes import create_venue, finish_series


async def get_last_finished_series(club):
    return (await club.captain.get(f"/groups/{club.group_id}/series-editor"))["lastFinishedSeries"]


async def get_editable_event(club, event):
    return (await club.captain.get(f"/events/{event['id']}/editor"))["event"]


@pytest.mark.parametrize(
    "path_template",
    ["/groups/{groupId}/series-editor", "/series/{seriesId}/editor", "/events/{id}/editor"],
)
async def test_editor_lists_every_venue_of_group(club, path_template):
    event = await club.create_event()
    unused_venue = await create_venue(club)

    editor = await club.captain.get(path_template.format(**event))

    assert editor["venues"] == [event["venue"], unused_venue]


async def test_series_editor_reports_published_courts(club):
    event = await club.create_event(playType="singles")
    await club.publish_courts(event, await club.add_players("AB"))

    editor = await club.captain.get(f"/series/{event['seriesId']}/editor")

    assert editor["series"]["hasPublishedCourts"] is True


async def test_new_series_editor_omits_active_series(club):
    await club.create_event()

    assert await get_last_finished_series(club) is None


async def test_new_series_editor_returns_newest_finished_series(club):
    for name in ("Autumn", "Winter"):
        await finish_series(club, await club.create_event(name=name))

    assert (await get_last_finished_series(club))["name"] == "Winter"


async def test_event_editor_counts_lineup(club):
    event = await club.create_event(playType="singles", courts=1)
    await club.answer_event(event, await club.add_players("ABC"))

    editable_event = await get_editable_event(club, event)

    assert (editable_event["playingCount"], editable_event["waitlistedCount"]) == (2, 1)


async def test_event_editor_reports_pending_result(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.submit_result(court)

    assert (await get_editable_event(club, event))["hasResult"] is True
