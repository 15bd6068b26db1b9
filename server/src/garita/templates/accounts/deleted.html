{% extends "accounts/layout.html" %}
{% from "accounts/macros.html" import subscription_notice %}
{% block title %}Cuenta eliminada{% endblock %}
{% block body %}
  <p class="prose">Borramos tu cuenta y sus datos. Puedes seguir leyendo Garita sin cuenta.</p>
  {{ subscription_notice() }}
{% endblock %}
