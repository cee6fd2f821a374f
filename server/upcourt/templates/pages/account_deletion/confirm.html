{% extends "pages/account_deletion/layout.html" %}
{% block content %}
<h1>Delete your account?</h1>
<p class="muted">This deletes the account of <strong>{{ email }}</strong> and can’t be undone.</p>
<ul>
  <li>Your name, email and answers are erased.</li>
  <li>You leave every group. Where you’re the only captain, the longest-standing member takes over.</li>
  <li>Your results and messages stay, as “Former member”.</li>
</ul>
{% if groups %}
<div class="notice error">
  You’re the last member with an account, so this also deletes:
  <ul>
    {% for group in groups %}<li>{{ group.name }}</li>{% endfor %}
  </ul>
</div>
{% endif %}
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <input type="hidden" name="code" value="{{ code }}">
  <label class="checkbox"><input type="checkbox" name="erase_messages">Also erase my messages</label>
  <button class="button danger">Delete my account</button>
  <a class="button neutral" href="/delete-account/cancelled">Keep my account</a>
</form>
{% endblock %}
