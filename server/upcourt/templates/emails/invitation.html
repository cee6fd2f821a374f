{% extends "emails/base.html" %}
{% from "emails/button.html" import render_button %}
{% block heading %}Join {{ group.name }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ inviter_name }} invited you to play {{ group.sport }}. You don’t need an app. Once you accept, we’ll email you the dates, your court and your results.</p>
{{ render_button("Accept the invitation", accept_url) }}
<p class="muted" style="margin:16px 0 0;color:#4a5565;font-size:14px">Or <a href="{{ invite_url }}" class="link" style="color:#008236">join in the free Upcourt app</a> with this email address. The invite code is <strong>{{ group.invite_code }}</strong>.</p>
{% endblock %}
{% block footer %}
If you weren’t expecting this invitation, you can ignore it.<br>
<a href="{{ unsubscribe_url }}" class="muted" style="color:#4a5565">Unsubscribe</a>
{% endblock %}
