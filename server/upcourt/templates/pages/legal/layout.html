{% extends "pages/base.html" %}
{% set contact_link %}<a href="mailto:{{ support_email }}">{{ support_email }}</a>{% endset %}
{% block style %}
main { width: min(680px, 100% - 32px); }
h2 { margin: 28px 0 8px; font-size: 18px; line-height: 1.3; }
ul { margin: 0 0 16px; padding-left: 20px; }
li + li { margin-top: 6px; }
nav { display: flex; flex-wrap: wrap; column-gap: 24px; margin-top: 28px; border-top: 1px solid var(--outline); }
nav a { padding-top: 20px; font-weight: 600; }
{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% block text %}{% endblock %}
<nav>
  <a href="/terms">Terms</a>
  <a href="/privacy">Privacy</a>
  <a href="/support">Support</a>
</nav>
{% endblock %}
