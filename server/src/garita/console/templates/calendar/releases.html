{% extends "console/layout.html" %}
{% from "console/macros.html" import empty_state %}
{% from "calendar/macros.html" import calendar_styles, day_row, importance_meter with context %}

{% block head %}{{ calendar_styles() }}{% endblock %}

{% block content %}
  {% if due_group %}
    <a class="due-group" href="{{ url_for('admin:view-release', event_id=due_group[0].id) }}" autofocus>
      <span>
        <span class="overline">Lo más cercano · {{ format_schedule(due_group[0].schedule) }}</span>
        <strong>{{ due_group[0].subject }}</strong>
      </span>
      <span class="caption keyboard-hint"><kbd>Intro</kbd> para abrir</span>
    </a>
  {% endif %}
  {% if groups %}
    <div class="table-frame">
      <table>
        <tbody>
          {% for group in groups %}
            {% set first = group[0] %}
            {% set released_count = group | selectattr("is_released") | list | length %}
            {% if loop.changed(format_day(first.schedule)) %}{{ day_row(first.schedule, 5) }}{% endif %}
            <tr>
              <td class="no-wrap">{{ format_time(first.schedule) }}</td>
              <td class="no-wrap">{{ get_country_name(first.country) }}</td>
              <td>{{ importance_meter(first.importance) }}</td>
              <td class="row-title"><a class="row-link" href="{{ url_for('admin:view-release', event_id=first.id) }}">{{ group | map(attribute="title") | join(", ") }}</a></td>
              <td class="row-action">
                {% if released_count == group | length %}<span class="badge badge-positive">Publicado</span>
                {% elif released_count %}<span class="badge badge-warning">{{ released_count }} de {{ group | length }}</span>
                {% else %}<span class="badge">Pendiente</span>{% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ empty_state("ti ti-bolt", "No hay eventos en los próximos siete días.", "Importar semana", url_for("admin:view-calendar-import")) }}
  {% endif %}
{% endblock %}
