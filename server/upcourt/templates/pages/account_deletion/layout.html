{% extends "pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block style %}
ul { margin: 0 0 16px; padding-left: 20px; }
li + li { margin-top: 6px; }
.notice ul { margin: 6px 0 0; font-weight: 600; }
.checkbox { display: flex; gap: 12px; align-items: center; min-height: 48px; margin: 8px 0 0; font-size: 16px; }
.checkbox input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--primary); }
#code { min-height: 60px; font-size: 28px; font-weight: 700; letter-spacing: 8px; text-align: center; }
{% endblock %}
