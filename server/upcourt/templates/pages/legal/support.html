{% extends "pages/legal/layout.html" %}
{% block title %}Help and support{% endblock %}
{% block text %}
<p class="muted">Upcourt is run by {{ operator_name }}. If your answer isn’t below, write to {{ contact_link }}.</p>

<h2>How do I join my group?</h2>
<p>Ask your captain for the invite link or the 6-character code. Create an account in the app, then choose “Join with code”.</p>

<h2>My email code hasn’t arrived</h2>
<p>Look in your spam folder and check the address on the screen. You can correct it there, or choose “Resend code”.</p>

<h2>I’ve forgotten my password</h2>
<p>Choose “Forgot your password?” when you sign in, and we’ll email you a code to set a new one.</p>

<h2>I’m not getting reminders</h2>
<p>Open the Me tab, then Settings and Notifications. When we can’t notify your phone, reminders come by email unless you’ve turned that off.</p>

<h2>A score is wrong</h2>
<p>Ask a captain to correct it. The standings update straight away.</p>

<h2>Someone is behaving badly</h2>
<p>Press and hold their message, or open their profile, to report or block them. Reports go to your group’s captains. If that doesn’t settle it, or it’s about your only captain, write to us.</p>

<h2>How do I delete my account?</h2>
<p>Choose “Delete account” in Settings, or <a href="/delete-account">delete it on the web</a>.</p>
{% endblock %}
