{% extends "console/record_form.html" %}
{% from "console/macros.html" import confirmed_action, csrf_input, keep_query, render_field %}
{% from "calendar/macros.html" import calendar_styles, change_log, status_badge with context %}

{% block head %}{{ calendar_styles() }}{% endblock %}
{% block heading %}{{ obj.title if obj else model_view.create_label }}{% endblock %}
{% block subheading %}{% if obj %}{{ status_badge(obj) }} {{ get_country_name(obj.country) }}{{ " · Actual: " ~ obj.actual if obj.actual }}{% endif %}{% endblock %}

{% block actions %}
  {% if obj and obj.status == "cancelled" %}
    <form method="post" action="{{ keep_query(request, url_for('admin:view-economic-event-restore_event', event_id=obj.id)) }}">
      {{ csrf_input(request) }}
      <button class="button-outline">Restablecer evento</button>
    </form>
  {% elif obj %}
    {% if obj.is_released %}
      {{ confirmed_action(request, keep_query(request, url_for("admin:view-economic-event-retract_result", event_id=obj.id)), "Retirar resultado", "¿Retirar el resultado?",
                          "El evento vuelve a estar programado. La alerta ya enviada no se retira.") }}
    {% else %}
      {{ confirmed_action(request, keep_query(request, url_for("admin:view-economic-event-cancel_event", event_id=obj.id)), "Cancelar evento", "¿Cancelar este evento?",
                          "Los lectores lo verán como cancelado.") }}
    {% endif %}
    <a class="button-outline" href="{{ url_for('admin:view-release', event_id=obj.id) }}">{{ "Corregir resultado" if obj.is_released else "Publicar resultado" }}</a>
  {% endif %}
{% endblock %}

{% block fields %}
  {% if not obj %}{{ render_field(form.indicator_id) }}{% endif %}
  <div class="field-row">{{ render_field(form.datetime_utc) }}{{ render_field(form.timing) }}</div>
  <div class="field-row">{{ render_field(form.importance) }}{{ render_field(form.consensus) }}{{ render_field(form.previous) }}</div>
  {% if obj and obj.status == "scheduled" %}
    <p class="field-hint">Si cambias la hora, avisamos a los lectores que tienen un recordatorio.</p>
  {% endif %}
{% endblock %}

{% block after_form %}{% if obj %}{{ change_log(changes) }}{% endif %}{% endblock %}
