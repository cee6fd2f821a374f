{% extends "pages/base.html" %}
{% set is_confirming = proposed_answer and proposed_answer != rsvp.answer %}
{% set saved_text = "Answered by the captain." if link.is_answered_by_captain else "Your answer is saved." %}
{% block title %}{{ link.event.series.name }}, {{ start_label }}{% endblock %}
{% block style %}
.event { margin-bottom: 20px; padding: 14px 16px; border: 1px solid var(--outline); border-left: 4px solid var(--primary); border-radius: 14px; }
.event p { margin: 0; }
.event strong { font-size: 18px; }
.event .muted { font-size: 14px; }
{% endblock %}
{% block content %}
{% if is_confirming %}
<h1>{{ "Confirm you’re in" if proposed_answer == "in" else "Confirm you’re out" }}</h1>
{% elif rsvp.answer == "none" %}
<h1>Are you in?</h1>
{% elif rsvp.answer == "out" %}
<h1>You’re out</h1>
<p class="notice" role="status">{{ saved_text }} See you another time.</p>
{% elif rsvp.is_standby %}
<h1>You’re on standby</h1>
<p class="notice" role="status">We’ll tell you if you get a spot when they open to subs.</p>
{% elif rsvp.waitlist_position %}
<h1>You’re on the waitlist</h1>
<p class="notice" role="status">You’re number {{ rsvp.waitlist_position }} in line. We’ll tell you if a spot opens up.</p>
{% else %}
<h1>You’re in</h1>
<p class="notice" role="status">{{ saved_text }} See you on court{{ " %d" % rsvp.court_number if rsvp.court_number else "" }}.</p>
{% endif %}
<p class="muted">Answering as {{ link.member.display_name }} in {{ link.group.name }}.</p>
<div class="event">
  <p><strong>{{ start_label }}</strong></p>
  <p>{{ link.event.series.name }}</p>
  <p class="muted">{{ [link.event.venue.name, link.event.venue.address_text] | select | join(", ") }}</p>
</div>
<form method="post">
  {% if is_confirming %}
  <button class="button" name="answer" value="{{ proposed_answer }}">Yes, I’m {{ proposed_answer }}</button>
  <a class="button neutral" href="?">Choose another answer</a>
  {% elif rsvp.answer == "none" %}
  <button class="button" name="answer" value="in">I’m in</button>
  <button class="button neutral" name="answer" value="out">I’m out</button>
  {% elif rsvp.answer == "in" %}
  <button class="button neutral" name="answer" value="out">Change to Out</button>
  {% else %}
  <button class="button neutral" name="answer" value="in">Change to In</button>
  {% endif %}
</form>
{% endblock %}
