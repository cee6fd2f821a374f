{% extends "pages/base.html" %}
{% block title %}Your emails{% endblock %}
{% block content %}
{% if not is_subscribed %}
<h1>You’re unsubscribed</h1>
<p class="muted">We won’t email you invitations, reminders or league news. Account codes that you ask for still arrive.</p>
{% elif is_saved %}
<h1>Emails are back on</h1>
<p class="muted">We’ll email you invitations, reminders and league news when we can’t reach you in the app.</p>
{% else %}
<h1>Unsubscribe from emails?</h1>
<p class="muted">You’ll no longer hear by email about invitations, courts or cancelled events, in any of your groups.</p>
{% endif %}
<form method="post">
  {% if is_subscribed %}
  <button class="button{{ ' neutral' if is_saved else '' }}">Unsubscribe</button>
  {% else %}
  <button class="button neutral" name="is_subscribed" value="true">Turn emails back on</button>
  {% endif %}
</form>
{% endblock %}
