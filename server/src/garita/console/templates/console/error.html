{% extends "console/base.html" %}

{% block document_title %}{{ "Página no encontrada" if error.status_code == 404 else "No pudimos continuar" }}{% endblock %}

{% block body %}
  <main class="page page-narrow">
    <p class="brand"><img src="/static/logo.svg" alt="">Garita</p>
    <h1>{{ self.document_title() }}</h1>
    <p class="prose">{{ error.message }}</p>
    <div class="actions"><a class="button" href="{{ url_for('admin:index') }}">Ir al inicio</a></div>
  </main>
{% endblock %}
