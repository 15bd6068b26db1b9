{% extends "accounts/layout.html" %}
{% block title %}Contraseña cambiada{% endblock %}
{% block body %}
  <p class="prose">
    Ya puedes usarla para iniciar sesión o para <a href="/account/delete">eliminar tu cuenta</a>.
    Cerramos tu sesión en todos tus dispositivos.
  </p>
{% endblock %}
