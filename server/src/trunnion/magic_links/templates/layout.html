{#- Styles are inline because many mail clients drop style sheets. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Trunnion</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #eff3f6; color: #181b1f; font: 16px/1.5 Lato, system-ui, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 24px; border-radius: 20px; background: #fdfdfe; overflow-wrap: anywhere">
      <p style="margin: 0; color: #0066b2; font-size: 21px; font-weight: 900">Trunnion</p>
      {% block introduction %}{% endblock %}
      <div id="credentials">
        <a id="link" href="{% block link_url %}{% endblock %}" style="display: block; padding: 16px; border-radius: 16px; background: #0066b2; color: #ffffff; font-weight: 900; text-align: center; text-decoration: none">{{ strings.open_app }}</a>
        <p>{{ strings.code_hint }}</p>
        <p id="code" style="padding: 12px; border-radius: 14px; background: #f1f3f5; font: 700 18px ui-monospace, monospace; text-align: center; user-select: all">{% block code %}{% endblock %}</p>
      </div>
      <p>{{ strings.server }}<br><strong id="server">{% block server_url %}{% endblock %}</strong></p>
      {% block footer %}{% endblock %}
    </div>
  </body>
</html>
