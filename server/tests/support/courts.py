"""Reads and edits court drafts in terms of one-letter player names."""


async def get_draft(club, event):
    return await club.captain.get(f"/events/{event['id']}/courts")


async def propose_draft(club, event):
    return await club.captain.post(f"/events/{event['id']}/assign")


def format_courts(draft):
    """Return each court as "AD-BC": side A, then side B."""
    names = {player["id"]: player["displayName"] for player in draft["players"]}
    return [
        "-".join(
            "".join(names[member_id] for member_id in court[side]) for side in ("sideA", "sideB")
        )
        for court in draft["courts"]
    ]


def build_save_body(draft, courts):
    """`courts` is in the notation of `format_courts`."""
    member_ids = {player["displayName"]: player["id"] for player in draft["players"]}
    court_requests = []
    for court_number, court in enumerate(courts, start=1):
        side_a, side_b = ([member_ids[name] for name in side] for side in court.split("-"))
        court_requests.append({"courtNumber": court_number, "sideA": side_a, "sideB": side_b})
    return {"version": draft["version"], "courts": court_requests}


async def save_draft(club, event, courts, expected_status=None):
    body = build_save_body(await get_draft(club, event), courts)
    path = f"/events/{event['id']}/courts"
    return await club.captain.put(path, body, expected_status=expected_status)


async def publish_draft(club, draft, expected_status=None):
    path = f"/events/{draft['event']['id']}/publish"
    body = {"version": draft["version"]}
    return await club.captain.post(path, body, expected_status=expected_status)


async def save_and_publish(club, event, courts):
    return await publish_draft(club, await save_draft(club, event, courts))
