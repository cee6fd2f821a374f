{% extends "pages/base.html" %}
{% block title %}You’re invited{% endblock %}
{% block style %}
.code { padding-block: 16px; font-size: 30px; font-weight: 700; letter-spacing: 8px; text-align: center; user-select: all; }
.button { margin-bottom: 16px; }
{% endblock %}
{% block content %}
<h1>You’re invited</h1>
<p class="muted">Join your group on Upcourt with this code.</p>
<p class="notice code">{{ code }}</p>
<a class="button" href="upcourt://join/{{ code }}">Open in Upcourt</a>
<p class="muted">Don’t have the app yet? Install Upcourt on your phone, create an account and choose “Join with code”.</p>
{% endblock %}
