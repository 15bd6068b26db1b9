{% extends "console/layout.html" %}
{% from "console/macros.html" import section_url %}

{% block heading %}Inicio{% endblock %}
{% block subheading %}Todo lo que publicas aquí llega a la app. Las horas son de Puerto Rico.{% endblock %}

{% block content %}
  {% for category in menu_categories %}
    {% for view in admin.views if view.category == category and view.is_visible(request) %}
      {% if loop.first %}<h2>{{ category }}</h2><div class="tiles">{% endif %}
      <a class="tile" href="{{ section_url(request, view) }}">
        <i class="{{ view.icon }}" aria-hidden="true"></i>
        <strong>{{ view.name_plural or view.name }}</strong>
        <span class="caption">{{ view.description }}</span>
      </a>
      {% if loop.last %}</div>{% endif %}
    {% endfor %}
  {% endfor %}
{% endblock %}
