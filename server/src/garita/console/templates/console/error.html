{% extends "console/base.html" %}

{% block document_title %}Error{% endblock %}

{% block body %}
  <main class="page page-narrow">
    <p class="brand"><img src="/static/logo.svg" alt="">Garita</p>
    <h1>No pudimos continuar</h1>
    <p>{{ error.message }}</p>
    <a class="button" href="{{ url_for('admin:index') }}">Ir al inicio</a>
  </main>
{% endblock %}
