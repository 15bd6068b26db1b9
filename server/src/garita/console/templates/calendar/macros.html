{# Import with context: the macros use the helpers that the views pass. #}

{% macro calendar_styles() -%}
  <link rel="stylesheet" href="/static/console/calendar.css">
{%- endmacro %}

{% macro status_badge(event) -%}
  {{ status_labels[event.status] | format_badge("positive" if event.is_released else "danger" if event.status == "cancelled" else none) }}
{%- endmacro %}

{% macro importance_meter(importance) -%}
  <span class="importance" role="img" aria-label="Importancia {{ importance_labels[importance] | lower }}">
    {%- for level in (1, 2, 3) %}<i class="{{ 'is-filled' if level <= importance }}"></i>{% endfor -%}
  </span>
{%- endmacro %}

{% macro day_row(schedule, column_count) -%}
  <tr class="day-row"><th colspan="{{ column_count }}" scope="colgroup">{{ format_day(schedule) }}</th></tr>
{%- endmacro %}

{% macro change_log(changes, show_event=false) -%}
  {% if changes %}
    <h2>Historial</h2>
    <div class="table-frame">
      <table>
        <thead>
          <tr>
            <th scope="col">Cuándo</th>
            <th scope="col">Quién</th>
            {% if show_event %}<th scope="col">Evento</th>{% endif %}
            <th scope="col">Cambio</th>
          </tr>
        </thead>
        <tbody>
          {% for change in changes %}
            <tr>
              <td class="no-wrap">{{ change.created_at | format_instant }}</td>
              <td>{{ change.author }}</td>
              {% if show_event %}<td>{{ change.event.title }}</td>{% endif %}
              <td class="row-title"><strong>{{ change_labels[change.kind] }}</strong> {{ change.description }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% endif %}
{%- endmacro %}
