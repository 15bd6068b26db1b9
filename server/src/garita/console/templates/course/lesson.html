{% extends "console/record_form.html" %}
{% from "console/macros.html" import render_field %}

{% block fields %}
  {% if not form.module_id.choices %}
    <p class="notice notice-warning">
      <span>Cada lección pertenece a un módulo. <a href="{{ url_for('admin:create', identity='course-module') }}">Crea el primero</a>.</span>
    </p>
  {% endif %}
  {{ render_field(form.title) }}
  {{ render_field(form.module_id) }}
  <div class="field-row">
    {{ render_field(form.order) }}
    {{ render_field(form.duration_min) }}
  </div>
  {{ render_field(form.body) }}
  {{ render_field(form.video, "Reemplazar el video" if obj and obj.video_id else None) }}
  {% if obj and obj.video_id %}{{ render_field(form.remove_video) }}{% endif %}
{% endblock %}
