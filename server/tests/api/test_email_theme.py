import re

from tests.support.accounts import deliver_emails
from tests.support.guests import EMAIL, add_email_member


async def test_every_class_in_every_email_template_has_a_dark_rule(api, club):
    await add_email_member(club)
    event = await club.create_event()
    await club.captain.post(f"/events/{event['id']}/remind")
    await api.sign_up(EMAIL)

    invitation_email, code_email, league_email = await deliver_emails(api, EMAIL)

    for email in (invitation_email, code_email, league_email):
        dark_rules = re.search(r"prefers-color-scheme: dark(.*)</style>", email.html, re.DOTALL)[1]
        class_names = set(re.findall(r'class="(\w+)"', email.html))
        assert {"page", "card"} <= class_names <= set(re.findall(r"\.(\w+) \{", dark_rules))
