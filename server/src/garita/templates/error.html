{% extends "page.html" %}
{% block title %}Error{% endblock %}
{% block content %}
  <h1>No pudimos continuar</h1>
  <p>{{ message }}</p>
{% endblock %}
