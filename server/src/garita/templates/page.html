<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Garita</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/garita.css">
    <script type="module" src="/static/validation.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main class="page">
      <p class="brand"><img src="/static/logo.svg" alt="">Garita</p>
      {% block content %}{% endblock %}
      <nav class="page-links" aria-label="Páginas legales">
        <a href="/legal/terms">Términos</a>
        <a href="/legal/privacy">Privacidad</a>
        <a href="/account/delete">Eliminar cuenta</a>
      </nav>
    </main>
  </body>
</html>
