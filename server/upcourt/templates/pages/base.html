<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#016630">
  <title>{% block title %}{% endblock %} · Upcourt</title>
  <style>{% include "pages/base.css" %}{% block style %}{% endblock %}</style>
</head>
<body>
  <header class="brand">
    <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
      <circle cx="16" cy="16" r="16" fill="#ddf247"/>
      <path d="M16 23V9m-6 6 6-6 6 6" fill="none" stroke="#0a2412" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    Upcourt
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
    <a href="/support">Support</a>
  </footer>
</body>
</html>
