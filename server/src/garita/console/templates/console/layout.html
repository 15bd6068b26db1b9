{% extends "console/base.html" %}
{% from "console/macros.html" import csrf_input, section_url %}

{% block document_title %}{{ self.heading() }}{% endblock %}

{% block body %}
  <div class="console">
    <nav class="sidebar" aria-label="Secciones">
      <a class="brand" href="{{ url_for('admin:index') }}"><img src="/static/logo.svg" alt="">Garita</a>
      {% for category in menu_categories %}
        {% for view in admin.views if view.category == category and view.is_visible(request) %}
          {% if loop.first %}<p class="overline">{{ category }}</p>{% endif %}
          <a href="{{ section_url(request, view) }}" {% if request.url.path.split("/")[2] == view.identity %}aria-current="page"{% endif %}>
            <i class="{{ view.icon }}" aria-hidden="true"></i>{{ view.name_plural or view.name }}
          </a>
        {% endfor %}
      {% endfor %}
      <form class="sign-out" method="post" action="{{ url_for('admin:logout') }}">
        {{ csrf_input(request) }}
        <p class="caption">{{ request.state.editor.email }}</p>
        <button class="button-text">Cerrar sesión</button>
      </form>
    </nav>
    <main>
      <header class="page-header">
        <div>
          <h1>{% block heading %}{{ title }}{% endblock %}</h1>
          <p class="muted">{% block subheading %}{{ subtitle }}{% endblock %}</p>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </header>
      {% for flash in get_flashed_messages(request) %}
        <p class="notice notice-{{ flash.category }}" role="status">
          {% if flash.title %}<strong>{{ flash.title }}</strong>{% endif %}
          <span>{{ flash.message }}</span>
        </p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
