<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block document_title %}{% endblock %} · Consola de Garita</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="{{ url_for('admin:statics', path='vendor/tabler-icons/css/tabler-icons.min.css') }}">
    <link rel="stylesheet" href="/static/garita.css">
    <link rel="stylesheet" href="/static/console/console.css">
    <script type="module" src="/static/console/console.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
