{% extends "pages/account_deletion/layout.html" %}
{% block content %}
<h1>Delete your account</h1>
<p class="muted">We’ll email you a code to check that it’s you. You’ll see what gets deleted before anything happens.</p>
<form method="post" action="/delete-account">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required>
  {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Send code</button>
</form>
{% endblock %}
