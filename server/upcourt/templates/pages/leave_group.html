{% extends "pages/base.html" %}
{% block title %}Leave {{ group.name }}{% endblock %}
{% block content %}
<h1>Leave {{ group.name }}?</h1>
<p class="muted">You’re on the roster as {{ member.display_name }}. If you leave, your spots in upcoming events open up and we remove your email address from the group. Your results stay.</p>
<form method="post">
  <button class="button danger">Leave the group</button>
</form>
{% endblock %}
