{% extends "accounts/layout.html" %}
{% from "accounts/macros.html" import email_field, error_notice %}
{% block title %}Recupera tu acceso{% endblock %}
{% block body %}
  <p class="prose">Te enviaremos un código para crear una contraseña nueva.</p>
  <form class="form" method="post" action="/account/reset-code">
    {{ error_notice(error_message) }}
    {{ email_field(email) }}
    <button class="button">Enviar código</button>
  </form>
{% endblock %}
