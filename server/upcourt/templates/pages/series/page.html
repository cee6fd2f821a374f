{% extends "pages/base.html" %}
{% block title %}{{ page.series_name }}{% endblock %}
{% block style %}{% include "pages/series/page.css" %}{% endblock %}
{% block content %}
<p class="overline">{{ page.group_name }}</p>
<h1>{{ page.series_name }}</h1>
{% set court_count = page.event.courts | length if page.event else 0 %}
<div class="columns" style="--row-count: {{ page.standings | length }}; --court-count: {{ court_count }}">
  {% if page.event %}
  {% include "pages/series/courts.html" %}
  {% endif %}
  {% include "pages/series/standings.html" %}
</div>
{% endblock %}
