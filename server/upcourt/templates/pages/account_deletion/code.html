{% extends "pages/account_deletion/layout.html" %}
{% block content %}
<h1>Check your email</h1>
<p class="muted">If there’s an Upcourt account for <strong>{{ email }}</strong>, we’ve sent a 6-digit code there.</p>
<form method="post" action="/delete-account/code">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Continue</button>
  <button class="button neutral" formaction="/delete-account" formnovalidate>Resend code</button>
</form>
<p class="footnote">Wrong address? <a href="/delete-account">Use another one</a>.</p>
{% endblock %}
