{% extends "accounts/layout.html" %}
{% from "accounts/macros.html" import email_field, error_notice, subscription_notice %}
{% block title %}Eliminar tu cuenta{% endblock %}
{% block body %}
  <p class="prose">
    Borraremos de inmediato tu perfil, tus guardados, tus recordatorios y alertas, tus conversaciones,
    tu progreso en el curso y tus mensajes a soporte. No se puede deshacer.
  </p>
  {{ subscription_notice() }}
  <form class="form" method="post" action="/account/delete">
    {{ error_notice(error_message) }}
    {{ email_field(email) }}
    <div class="field">
      <label for="password">Contraseña</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
    </div>
    <div class="field field-inline">
      <label for="confirmation">Entiendo que no podré recuperarla</label>
      <input id="confirmation" type="checkbox" required>
    </div>
    <button class="button button-danger">Eliminar mi cuenta</button>
    <a href="/account/reset-code">Olvidé mi contraseña</a>
  </form>
{% endblock %}
