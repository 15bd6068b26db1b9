{% extends "page.html" %}

{% block head %}<link rel="stylesheet" href="/static/accounts.css">{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% block body %}{% endblock %}
{% endblock %}
