{% extends "pages/account_deletion/layout.html" %}
{% block content %}
<h1>Check your email</h1>
<p class="muted">If <strong>{{ email }}</strong> has an Upcourt account, we’ve sent it a 6-digit code.</p>
<form method="post" action="/delete-account/code">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Continue</button>
  <button class="button neutral" formaction="/delete-account" formnovalidate>Resend code</button>
</form>
{% endblock %}
