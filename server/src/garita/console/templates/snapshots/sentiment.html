{% extends "console/form.html" %}
{% from "console/macros.html" import stat %}

{% block before_form %}
  {% if snapshot %}
    <div class="snapshot">
      <p class="caption">La app muestra estos valores desde el {{ snapshot.updated_at | format_instant }}</p>
      <div class="stats">
        {% for label, value in [("Ahora", snapshot.value), ("Ayer", snapshot.prev_day), ("Hace una semana", snapshot.prev_week), ("Hace un mes", snapshot.prev_month)] %}
          {{ stat(label, "–" if value is none else value) }}
        {% endfor %}
      </div>
    </div>
  {% endif %}
{% endblock %}
