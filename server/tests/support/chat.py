"""Calls the chat and moderation routes."""

from uuid import uuid4


async def list_threads(club, user):
    return (await user.get(f"/groups/{club.group_id}/threads"))["items"]


async def get_group_thread(club, user=None):
    return (await list_threads(club, user or club.captain))[0]


async def open_direct_thread(user, other_user, *, expected_status=None):
    path = f"/members/{other_user.member_id}/thread"
    return await user.put(path, expected_status=expected_status)


async def send_message(user, thread, text="Hello", *, client_id=None, expected_status=None):
    body = {"text": text, "clientId": client_id or uuid4().hex}
    path = f"/threads/{thread['id']}/messages"
    return await user.post(path, body, expected_status=expected_status)


async def get_page(user, thread, query=""):
    return await user.get(f"/threads/{thread['id']}/messages?{query}")


async def list_texts(user, thread, query=""):
    return [message["text"] for message in (await get_page(user, thread, query))["items"]]


async def block_user(user, other_user):
    await user.put(f"/members/{other_user.member_id}/block")


async def report_message(user, message, reason="Spam", *, expected_status=None):
    path = f"/messages/{message['id']}/reports"
    return await user.post(path, {"reason": reason}, expected_status=expected_status)


async def list_reports(club, captain=None):
    return (await (captain or club.captain).get(f"/groups/{club.group_id}/reports"))["items"]


async def remove_message(club, message):
    """The captain reports `message` and acts on the report."""
    await report_message(club.captain, message)
    report = (await list_reports(club))[0]
    await club.captain.post(f"/reports/{report['id']}/remove-message")
