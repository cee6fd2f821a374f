{% extends "pages/base.html" %}
{% set contact_link %}<a href="mailto:{{ support_email }}">{{ support_email }}</a>{% endset %}
{% block style %}
main { width: min(680px, 100% - 32px); }
h2 { margin: 28px 0 8px; font-size: 18px; line-height: 1.3; }
ul { margin: 0 0 16px; padding-left: 20px; }
li + li { margin-top: 6px; }
{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
{% block text %}{% endblock %}
{% endblock %}
