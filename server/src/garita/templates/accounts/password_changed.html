{% extends "accounts/layout.html" %}
{% block title %}Contraseña cambiada{% endblock %}
{% block body %}
  <p class="prose">
    Ya puedes usarla para iniciar sesión o para <a href="/account/delete">eliminar tu cuenta</a>.
    Cerramos tu sesión en todos tus dispositivos.
  </p>
  <div class="actions">
    <a class="button" href="garita://">Abrir la app de Garita</a>
    <a class="button-text" href="/console/">Soy de la redacción</a>
  </div>
{% endblock %}
