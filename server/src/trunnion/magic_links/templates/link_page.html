{% extends "layout.html" %}
{% block introduction %}
<h1 style="margin: 16px 0 0; font-size: 26px; line-height: 1.25">{{ strings.page_title }}</h1>
<p>{{ strings.page_hint }}</p>
<p id="incomplete" role="alert" style="color: #cf1322" hidden>{{ strings.page_incomplete }}</p>
{% endblock %}
{% block footer %}
<script nonce="{{ nonce }}">
  const code = location.hash.slice(1);
  const isValid = /^[A-Z0-9-]+$/.test(code);
  document.getElementById('incomplete').hidden = isValid;
  document.getElementById('credentials').hidden = !isValid;
  document.getElementById('code').textContent = code;
  document.getElementById('link').href = 'trunnion://sign-in?code=' + encodeURIComponent(code);
  document.getElementById('server').textContent = location.href.split('/auth/magic/')[0];
</script>
{% endblock %}
