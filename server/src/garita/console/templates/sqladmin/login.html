{% extends "console/base.html" %}
{% from "console/macros.html" import csrf_input %}

{% block document_title %}Iniciar sesión{% endblock %}

{% block body %}
  <main class="page page-narrow">
    <p class="brand"><img src="/static/logo.svg" alt="">Garita</p>
    <h1>Consola editorial</h1>
    <form class="form" method="post">
      {{ csrf_input(request) }}
      {% if error %}<p class="notice notice-danger" role="alert">{{ error }}</p>{% endif %}
      <div class="field">
        <label for="email">Correo</label>
        <input id="email" name="email" type="email" autocomplete="username" value="{{ email }}" required autofocus>
      </div>
      <div class="field">
        <label for="password">Contraseña</label>
        <input id="password" name="password" type="password" autocomplete="current-password" maxlength="256" required>
      </div>
      <button class="button">Iniciar sesión</button>
      <a class="button-text" href="/account/reset-code">Olvidé mi contraseña</a>
    </form>
  </main>
{% endblock %}
