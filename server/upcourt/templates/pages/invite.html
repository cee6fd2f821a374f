{% extends "pages/base.html" %}
{% block title %}You’re invited{% endblock %}
{% block style %}
.code { margin-bottom: 0; padding: 12px 0; font-size: 30px; font-weight: 700; letter-spacing: 8px; text-align: center; text-indent: 8px; user-select: all; }
h2 { margin: 24px 0 12px; padding-top: 20px; border-top: 1px solid var(--outline); font-size: 18px; }
ol { margin: 0; padding: 0; list-style: none; counter-reset: step; }
li { position: relative; margin-bottom: 10px; padding-left: 36px; counter-increment: step; }
li::before { position: absolute; left: 0; width: 24px; border-radius: 12px; background: var(--primary-container); color: var(--on-primary-container); content: counter(step); font-size: 14px; font-weight: 700; line-height: 24px; text-align: center; }
{% endblock %}
{% block content %}
<h1>You’re invited</h1>
<p class="muted">Your group plans its matches and keeps its standings on Upcourt. Join with this code.</p>
<p class="notice code">{{ code }}</p>
<a class="button" href="upcourt://join/{{ code }}">Open in Upcourt</a>
<h2>Don’t have the app yet?</h2>
<ol>
  <li>Install Upcourt{{ "" if store_links else " from your phone’s app store" }}. It’s free.</li>
  <li>Create your account.</li>
  <li>Choose “Join with code” and enter <strong>{{ code }}</strong>.</li>
</ol>
{% include "pages/store_links.html" %}
<p class="footnote">Rather not install an app? Ask your captain to invite you by email, and you can answer from your inbox.</p>
{% endblock %}
