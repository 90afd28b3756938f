{% extends "layout.html" %}
{% block introduction %}
<p>{{ strings.greeting }}</p>
<p>{{ introduction }}</p>
{% endblock %}
{% block link_url %}{{ link_url }}{% endblock %}
{% block code %}{{ code }}{% endblock %}
{% block server_url %}{{ server_url }}{% endblock %}
{% block footer %}
<p style="margin: 0; color: #5b5f66; font-size: 13px">{{ strings.expiry }} {{ strings.unexpected }}</p>
{% endblock %}
