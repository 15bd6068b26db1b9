{% extends "page.html" %}
{% block title %}{{ "Página no encontrada" if error.status_code == 404 else "No pudimos continuar" }}{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="prose">{{ error.message }}</p>
  <div class="actions"><a class="button" href="garita://">Abrir la app de Garita</a></div>
{% endblock %}
