{% extends "sqladmin/list.html" %}
{% from "console/macros.html" import empty_state, keep_query %}
{% from "calendar/macros.html" import calendar_styles, day_row, importance_meter, status_badge with context %}

{% block head %}{{ calendar_styles() }}{% endblock %}

{% block create_query %}?week={{ week }}{% endblock %}

{% block content %}
  {% if unreviewed_count %}
    <p class="notice notice-warning">
      <span>Indicadores sin nombre ni explicación en español: {{ unreviewed_count }}. <a href="{{ url_for('admin:list', identity='indicator') }}">Revísalos</a>.</span>
    </p>
  {% endif %}
  <form class="toolbar week-toolbar" method="get">
    <strong>Semana del {{ week | format_date }}</strong>
    <a class="button-outline" href="?week={{ previous_week }}">Anterior</a>
    <a class="button-outline" href="{{ request.url.path }}">Hoy</a>
    <a class="button-outline" href="?week={{ next_week }}">Siguiente</a>
    <input type="date" name="week" value="{{ week }}" aria-label="Fecha">
    <button class="button-outline">Ir</button>
  </form>

  {% if pagination.rows %}
    <div class="table-frame">
      <table>
        <thead>
          <tr>
            {% for label in ("Hora", "País", "Evento", "Importancia", "Anterior", "Consenso", "Actual", "Estado") %}
              <th scope="col">{{ label }}</th>
            {% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for event in pagination.rows %}
            {% if loop.changed(format_day(event.schedule)) %}{{ day_row(event.schedule, 8) }}{% endif %}
            <tr>
              <td class="no-wrap">{{ format_time(event.schedule) }}</td>
              <td class="no-wrap">{{ get_country_name(event.country) }}</td>
              <td class="row-title"><a class="row-link" href="{{ keep_query(request, url_for('admin:edit', identity=model_view.identity, pk=event.id)) }}">{{ event.title }}</a></td>
              <td>{{ importance_meter(event.importance) }}</td>
              <td data-label="Anterior">{{ event.previous or "–" }}</td>
              <td data-label="Consenso">{{ event.consensus or "–" }}</td>
              <td data-label="Actual"><strong>{{ event.actual or "–" }}</strong></td>
              <td>{{ status_badge(event) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ empty_state(model_view.icon, "Esta semana no tiene eventos.", "Importar semana", url_for("admin:view-calendar-import")) }}
  {% endif %}
{% endblock %}
