{% extends "pages/base.html" %}
{% block title %}Welcome to {{ invitation.group.name }}{% endblock %}
{% block content %}
<h1>Welcome to {{ invitation.group.name }}</h1>
<p class="notice" role="status">You’re on the roster as {{ member.display_name }}.</p>
{% if member.kind == "account" %}
<p class="muted">You already have an Upcourt account with {{ invitation.email }}, so we’ve added the group to it. Open the app to see the schedule.</p>
{% else %}
<p>We’ll email you before each event. Answer In or Out from that email, and we’ll send you your court and your result.</p>
<p class="muted">Want the standings and the group chat too? Sign up in the Upcourt app with {{ invitation.email }} at any time, and your results come with you.</p>
{% include "pages/store_links.html" %}
{% endif %}
{% endblock %}
