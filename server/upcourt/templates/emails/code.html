{% extends "emails/base.html" %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ instruction }}</p>
<p class="code" style="margin:0 0 16px;padding:16px;border-radius:14px;background:#e6f3e8;color:#016630;font-size:30px;font-weight:700;letter-spacing:8px;text-align:center;text-indent:8px">{{ code }}</p>
<p class="muted" style="margin:0;color:#4a5565;font-size:14px">The code works once, for {{ lifetime_minutes }} minutes.</p>
{% endblock %}
{% block footer %}If you didn’t ask for this code, you can ignore this email.{% endblock %}
