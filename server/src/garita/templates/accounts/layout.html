{% extends "page.html" %}

{% block head %}<link rel="stylesheet" href="/static/accounts.css">{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% block body %}{% endblock %}
  <nav class="account-links" aria-label="Páginas legales">
    <a href="/legal/terms">Términos</a>
    <a href="/legal/privacy">Privacidad</a>
    <a href="/account/delete">Eliminar cuenta</a>
  </nav>
{% endblock %}
