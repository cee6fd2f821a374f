{% extends "emails/base.html" %}
{% from "emails/button.html" import render_button %}
{% block heading %}{{ text.title }}{% endblock %}
{% block content %}
<p style="margin:0">{{ text.body }}</p>
{% if matchup_text %}
<p class="muted" style="margin:8px 0 0;color:#4a5565;font-size:14px">{{ matchup_text }} Your games come first.</p>
{% endif %}
{% if event %}
<div class="event" style="margin:16px 0 {{ '20px' if rsvp_url else '0' }};padding:14px 16px;border:1px solid #e5e7eb;border-left:4px solid #008236;border-radius:14px">
  <div style="font-size:18px;font-weight:700">{{ start_label }}</div>
  <div>{{ event.series.name }}</div>
  <div class="muted" style="color:#4a5565;font-size:14px">{{ [event.venue.name, event.venue.address_text] | select | join(", ") }}</div>
</div>
{% endif %}
{% if is_prompt %}
{{ render_button("I’m in", rsvp_url ~ "?answer=in") }}
{{ render_button("I’m out", rsvp_url ~ "?answer=out", is_primary=false) }}
{% elif rsvp_url %}
{{ render_button("Change your answer", rsvp_url, is_primary=false) }}
{% endif %}
{% endblock %}
{% block footer %}
You get this email as a member of {{ group.name }}.<br>
<a href="{{ unsubscribe_url }}" class="muted" style="color:#4a5565">Unsubscribe</a>
{% if leave_url %}
· <a href="{{ leave_url }}" class="muted" style="color:#4a5565">Leave the group</a>
{% endif %}
{% endblock %}
