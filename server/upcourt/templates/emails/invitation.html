{% extends "emails/base.html" %}
{% from "emails/button.html" import render_button %}
{% block heading %}Join {{ group.name }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ inviter_name }} invited you to play {{ group.sport }} with {{ group.name }}. Upcourt has the group’s schedule, courts and standings, and it’s free.</p>
{{ render_button("Join the group", invite_url) }}
<p style="margin:16px 0 0;color:#4a5565;font-size:14px">Or sign in to the Upcourt app with this email address and accept the invitation there. The invite code is <strong>{{ group.invite_code }}</strong>.</p>
{% endblock %}
{% block footer %}
If you weren’t expecting this invitation, you can ignore it.
<a href="{{ unsubscribe_url }}" style="color:#4a5565">Unsubscribe</a>
{% endblock %}
