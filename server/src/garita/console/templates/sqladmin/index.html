{% extends "console/layout.html" %}
{% from "console/macros.html" import section_url %}

{% block heading %}Inicio{% endblock %}
{% block subheading %}Todo lo que publicas aquí llega a la app. Las horas son de Puerto Rico.{% endblock %}

{% block actions %}<a class="button" href="{{ url_for('admin:view-article-create') }}">Nuevo artículo</a>{% endblock %}

{% block content %}
  <div class="stats">
    {% for queue, count in counts_by_queue.items() %}
      <a class="stat" href="{{ url_for('admin:index') }}{{ queue.path }}">
        <span class="caption">{{ queue.label }}</span>
        <strong class="{{ 'muted' if not count }}">{{ count | format_count }}</strong>
      </a>
    {% endfor %}
  </div>
  {% for category in menu_categories %}
    <h2>{{ category }}</h2>
    <div class="tiles">
      {% for view in admin.views if view.category == category %}
        <a class="tile" href="{{ section_url(request, view) }}">
          <i class="{{ view.icon }}" aria-hidden="true"></i>
          <strong>{{ view.name_plural or view.name }}</strong>
          <span class="caption">{{ view.description }}</span>
        </a>
      {% endfor %}
    </div>
  {% endfor %}
{% endblock %}
