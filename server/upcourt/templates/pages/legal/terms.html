{% extends "pages/legal/layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block text %}
<p class="muted">Upcourt is a free service for running tennis and padel leagues, provided by {{ operator_name }} (“we”). By creating an account or accepting an invitation, you agree to these terms.</p>

<h2>Your account</h2>
<p>You need to be at least 16 and to use an email address of your own. Choose a name that your group will recognise, and keep your password to yourself. You can <a href="/delete-account">delete your account</a> at any time.</p>

<h2>Fair play</h2>
<p>We don’t tolerate objectionable content or abusive behaviour. On Upcourt you must not:</p>
<ul>
  <li>harass, threaten or impersonate anyone</li>
  <li>post anything hateful, sexual, violent or illegal</li>
  <li>send spam, or share someone’s private details without their permission</li>
  <li>try to get into someone else’s account or group, or disrupt the service.</li>
</ul>
<p>We filter chat messages for slurs, and you can report or block a member in the app. Captains can remove messages and members from their group, and we may remove content or close an account that breaks these rules.</p>

<h2>If you’re a captain</h2>
<p>Add or invite only people who expect to hear from your group, and deal with reports promptly. Check with your players before you share a public link to a series.</p>

<h2>What you post</h2>
<p>Your messages and everything else you enter stay yours. You allow us to store them and show them to the people they’re meant for. Match results remain part of a group’s history after you leave.</p>

<h2>What we can and can’t promise</h2>
<p>Groups arrange their own matches. We don’t book courts or supervise play, and we aren’t responsible for what happens at a venue. We work to keep Upcourt running, but it may sometimes be unavailable, and a reminder may arrive late or not at all. Nothing here limits the rights that the law gives you.</p>

<h2>Changes and questions</h2>
<p>When these terms change, we publish the new version on this page. Send any questions to {{ contact_link }}.</p>
{% endblock %}
