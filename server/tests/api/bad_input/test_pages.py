import importlib
import inspect
import pkgutil

from tests.api.bad_input.requests import FORM, RequestCase, find_server_errors
from tests.support.accounts import receive_code
from tests.support.guests import add_email_member, receive_invitation_url
from tests.support.roster import invite_emails
from upcourt.api import pages
from upcourt.services.groups.invitation_links import build_membership_url
from upcourt.services.notifications.rsvp_links import build_rsvp_url
from upcourt.services.notifications.subscriptions import build_unsubscribe_url


def list_page_routes():
    module_infos = pkgutil.iter_modules(pages.__path__, f"{pages.__name__}.")
    modules = [importlib.import_module(module_info.name) for module_info in module_infos]
    routers = [module.router for module in modules if hasattr(module, "router")]
    return [route for router in routers for route in router.routes]


async def create_link_tokens(club):
    """Return the valid value of each page's path parameter, by path template."""
    settings, captain = club.api.runtime.settings, club.captain
    event = await club.create_event()
    email_member = await add_email_member(club)
    await invite_emails(club, ["invitee@example.com"])
    urls = {
        "/invitation/{token}": await receive_invitation_url(club.api, "invitee@example.com"),
        "/join/{typed_code}": f"/join/{club.invite_code}",
        "/league/{token}": (await captain.put(f"/series/{event['seriesId']}/public-link"))["url"],
        "/membership/{token}": build_membership_url(settings, email_member.member_id),
        "/rsvp/{token}": build_rsvp_url(settings, captain.member_id, event["id"]),
        "/unsubscribe/{token}": build_unsubscribe_url(settings, captain.email),
    }
    return {path_template: url.rpartition("/")[2] for path_template, url in urls.items()}


async def create_form_values(club):
    email = club.captain.email
    await club.api.client.post("/delete-account", data={"email": email})
    return {
        "email": email,
        "code": await receive_code(club.api, email),
        "display_name": "Mia",
        "answer": "in",
        "erase_messages": "true",
        "is_subscribed": "true",
    }


def build_page_case(route, link_tokens, form_values):
    [method] = route.methods
    token = link_tokens[route.path] if route.param_convertors else None
    path = dict.fromkeys(route.param_convertors, token)
    field_names = inspect.signature(route.endpoint).parameters.keys() - {"context", *path}
    values = {name: form_values[name] for name in sorted(field_names)}
    if method == "GET":
        return RequestCase(method, route.path, path, query=values)
    return RequestCase(method, route.path, path, body=values, media_type=FORM)


async def test_no_corrupted_link_or_form_causes_server_error(club):
    link_tokens = await create_link_tokens(club)
    form_values = await create_form_values(club)

    failures = []
    for route in list_page_routes():
        case = build_page_case(route, link_tokens, form_values)
        failures += await find_server_errors(club.api, club.api.anonymous, case)

    assert failures == []
