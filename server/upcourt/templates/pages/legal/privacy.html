{% extends "pages/legal/layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block text %}
<p class="muted">{{ operator_name }} (“we”) runs Upcourt and is responsible for your data. We use it only to run your leagues. There are no adverts, and we don’t sell data or track you.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Your account:</strong> your name, email address, notification choices and a hash of your password, never the password itself.</li>
  <li><strong>Your leagues:</strong> your groups and roles, RSVPs, courts, scores and ranking points, and the venues and schedules that captains enter.</li>
  <li><strong>Chat:</strong> your messages, how far you’ve read, your reports and who you’ve blocked. Messages are encrypted on their way to us, but not end to end.</li>
  <li><strong>Your phone:</strong> when it last used your account and, if you allow notifications, the token that delivers them.</li>
  <li><strong>Security records:</strong> request logs, which can include your IP address, and short-lived counts of attempts to sign up or sign in.</li>
  <li><strong>If you have no account:</strong> the name or email address that a captain entered for you, and your RSVPs and results. An invitation holds your address until it’s answered or withdrawn. We erase your address from a group when you leave through the link in our emails, or when a captain removes you. After a removal we keep a hash of it, so that only a new invitation lets you back in, with your results.</li>
</ul>
<p>The app never reads your location or your contacts. If you add matches to your calendar, the app searches it on your phone to keep them up to date, and we receive nothing from it.</p>

<h2>Who sees it</h2>
<ul>
  <li>Members of a group see your name, RSVPs, results and group messages in that group. Only its captains see your email address.</li>
  <li>A direct message is shown to the two of you. If it’s reported, the group’s captains see that one message. A message that captains remove stays in their list of reports.</li>
  <li>Courts, results and standings can be shared or exported from the app. A captain can also turn on a public link to a series, which shows first names and initials, with the time and venue of the matches.</li>
</ul>

<h2>Services that we use</h2>
<ul>
  <li>Our hosting and email providers store the data and deliver our emails.</li>
  <li>Apple and Google deliver notifications, including their text, and draw the map of a venue.</li>
  <li>Google’s Firebase Crashlytics receives crash reports, with details of your phone, an installation ID and your account number. We don’t give it your name or email address.</li>
</ul>

<h2>How long we keep it</h2>
<p>We keep your account until you delete it, or for {{ unconfirmed_account_days }} days if you never confirm your email. Notifications go after {{ notification_days }} days, and a phone is signed out after {{ idle_session_days }} days without use.</p>
<p>Deleting your account erases your name, email address and RSVPs straight away. Your results stay as “Former member”, and so do your messages unless you choose to erase them too. Backups keep a copy until they’re replaced. If you unsubscribe from emails, we keep a hash of your address to remember that.</p>

<h2>Your choices</h2>
<p>In Settings you can change your name, choose your notifications and delete your account. You can also <a href="/delete-account">delete it on the web</a>. To get a copy of your data, have it corrected or erased, or object to how it’s used, write to {{ contact_link }}. You can also complain to your data protection authority.</p>
{% endblock %}
