{% extends "accounts/layout.html" %}
{% from "accounts/macros.html" import error_notice %}
{% block title %}Revisa tu correo{% endblock %}
{% block body %}
  <p class="prose">
    Si <strong>{{ email }}</strong> tiene una cuenta, recibirá un código que vence en {{ code_lifetime_minutes }} minutos.
  </p>
  <form class="form" method="post" action="/account/reset-password">
    {{ error_notice(error_message) }}
    <input name="email" autocomplete="username" value="{{ email }}" hidden>
    <div class="field">
      <label for="code">Código</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
    </div>
    <div class="field">
      <label for="password">Contraseña nueva</label>
      <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{ min_password_length }}" required>
      <p class="field-hint">Al menos {{ min_password_length }} caracteres.</p>
    </div>
    <button class="button">Guardar contraseña</button>
    <a href="/account/reset-code">Pedir otro código</a>
  </form>
{% endblock %}
