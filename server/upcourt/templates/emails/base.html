<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="supported-color-schemes" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>{{ subject }}</title>
  <style>{% include "emails/dark.css" %}</style>
</head>
{# Some mail clients ignore style sheets, so the layout and the light theme are inline. #}
<body class="page" style="margin:0;padding:16px;background:#f9fafb;color:#0a0a0a;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.5">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word">
    <tr>
      <td style="padding:20px;border-radius:18px 18px 0 0;background:#016630;color:#ffffff;font-size:20px;font-weight:700">
        <span style="display:inline-block;width:32px;margin-right:8px;border-radius:16px;background:#ddf247;color:#0a2412;line-height:32px;text-align:center">&uarr;</span>Upcourt
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:24px 20px;border:1px solid #e5e7eb;border-top:0;border-radius:0 0 18px 18px;background:#ffffff">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td class="muted" style="padding:16px 24px;color:#4a5565;font-size:12px;text-align:center">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
