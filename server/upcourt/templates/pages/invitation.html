{% extends "pages/base.html" %}
{% block title %}Join {{ invitation.group.name }}{% endblock %}
{% block content %}
<h1>Join {{ invitation.group.name }}</h1>
<p class="muted">{{ invitation.invited_by.display_name }} invited you to play {{ invitation.group.sport }}. You don’t need an app or a password: invitations, courts and results come to <strong>{{ invitation.email }}</strong>.</p>
<form method="post">
  <label for="display_name">Your name, as other players see it</label>
  <input id="display_name" name="display_name" value="{{ display_name }}" autocomplete="name" required>
  {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Accept invitation</button>
</form>
<p class="footnote">By accepting, you agree to the <a href="/terms">terms of use</a> and the <a href="/privacy">privacy policy</a>.</p>
{% endblock %}
