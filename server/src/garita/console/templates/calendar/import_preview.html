{% extends "console/layout.html" %}
{% from "console/macros.html" import csrf_input, stat %}
{% from "calendar/macros.html" import calendar_styles, day_row, importance_meter with context %}

{% block head %}{{ calendar_styles() }}{% endblock %}
{% block heading %}Vista previa{% endblock %}
{% block subheading %}{{ filename }} · Todavía no se guardó nada. Las horas son de Puerto Rico.{% endblock %}

{% block actions %}
  <a class="button-text" href="{{ url_for('admin:view-calendar-import') }}">Elegir otro archivo</a>
  {% if plan.new_events or plan.changed_events %}
    <form method="post" enctype="multipart/form-data" action="{{ url_for('admin:view-calendar-import-confirm') }}">
      {{ csrf_input(request) }}
      <input type="hidden" name="encoded_content" value="{{ encoded_content }}">
      <button class="button">Importar</button>
    </form>
  {% endif %}
{% endblock %}

{% block content %}
  <div class="stats">
    {{ stat("Nuevos", plan.new_events | length) }}
    {{ stat("Con cambios", plan.changed_events | length) }}
    {{ stat("Sin cambios", plan.unchanged_count) }}
    {{ stat("Títulos por revisar", plan.unreviewed_indicators | length) }}
  </div>
  {% if not (plan.new_events or plan.changed_events) %}
    <p class="notice notice-success">El calendario ya tiene todo lo que trae este archivo.</p>
  {% endif %}
  {% if plan.unreviewed_indicators %}
    <p class="notice notice-warning">
      <strong>Estos títulos no tienen nombre ni explicación en el catálogo. Complétalos en Indicadores después de importar.</strong>
      <span>{% for indicator in plan.unreviewed_indicators %}{{ indicator.source_title }} ({{ indicator.currency }}){{ ", " if not loop.last }}{% endfor %}</span>
    </p>
  {% endif %}
  {% if plan.unlisted_events %}
    <details class="notice">
      <summary>Eventos ya guardados que no vienen en el archivo: {{ plan.unlisted_events | length }}. No se tocan.</summary>
      {% for event in plan.unlisted_events %}
        <div><a href="{{ url_for('admin:edit', identity='economic-event', pk=event.id) }}">{{ event.subject }}</a>, {{ format_schedule(event.schedule) }}</div>
      {% endfor %}
    </details>
  {% endif %}

  <div class="table-frame">
    <table>
      <thead>
        <tr>
          {% for label in ("Hora", "País", "Evento", "Importancia", "Anterior", "Consenso", "Cambio") %}
            <th scope="col">{{ label }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for planned in plan.events %}
          {% set schedule = planned.details.schedule %}
          {% if loop.changed(format_day(schedule)) %}{{ day_row(schedule, 7) }}{% endif %}
          <tr>
            <td class="no-wrap">{{ format_time(schedule) }}</td>
            <td class="no-wrap">{{ get_country_name(planned.indicator.country) }}</td>
            <td class="row-title">
              <strong>{{ planned.indicator.title }}</strong>
              {% if planned.indicator.needs_review %}<span class="badge badge-warning">Por revisar</span>{% endif %}
              {% for difference in planned.differences %}<div class="caption">{{ difference }}</div>{% endfor %}
            </td>
            <td>{{ importance_meter(planned.details.importance) }}</td>
            <td data-label="Anterior">{{ planned.details.previous or "–" }}</td>
            <td data-label="Consenso">{{ planned.details.consensus or "–" }}</td>
            <td>
              {% if not planned.match %}<span class="badge badge-positive">Nuevo</span>
              {% elif planned.differences %}<span class="badge badge-warning">Cambia</span>
              {% else %}<span class="badge">Igual</span>{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
