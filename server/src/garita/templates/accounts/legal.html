{% extends "accounts/layout.html" %}
{% block title %}{{ page.title }}{% endblock %}
{% block body %}
  <p class="caption">Última actualización: {{ update_date }}</p>
  {# update_legal_page sanitizes the body. #}
  <div class="prose">{{ page.body | safe }}</div>
{% endblock %}
