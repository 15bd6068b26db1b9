{% extends "console/layout.html" %}
{% from "console/macros.html" import empty_state, filter_select, keep_query, no_matches, removal_form, search_input %}

{% block heading %}{{ model_view.name_plural }}{% endblock %}
{% block subheading %}{{ model_view.description }}{% endblock %}

{% block actions %}
  {% if model_view.can_create %}
    <a class="button" href="{{ url_for('admin:create', identity=model_view.identity) }}{% block create_query %}{% endblock %}">{{ model_view.create_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if model_view.column_searchable_list or model_view.get_filters() %}
    <form class="toolbar" method="get" role="search">
      {% if model_view.column_searchable_list %}{{ search_input(request) }}{% endif %}
      {% for filter in model_view.get_filters() %}{{ filter_select(request, filter.parameter_name, filter.title, filter.values) }}{% endfor %}
      <button class="button-outline">Buscar</button>
    </form>
  {% endif %}

  {% if pagination.rows %}
    {% set column_names = model_view.get_list_columns() %}
    <div class="table-frame">
      <table>
        <thead>
          <tr>
            {% for name in column_names %}<th scope="col">{{ model_view.get_column_label(name) }}</th>{% endfor %}
            {% if model_view.remove_label %}<td></td>{% endif %}
          </tr>
        </thead>
        <tbody>
          {% for row in pagination.rows %}
            <tr>
              {% for name in column_names %}
                {% set value, formatted_value = model_view.get_list_value(row, name, request) %}
                <td data-label="{{ model_view.get_column_label(name) }}" class="{{ 'row-title' if loop.first }}">
                  {% if loop.first and model_view.can_edit %}
                    <a class="row-link" href="{{ keep_query(request, url_for('admin:edit', identity=model_view.identity, pk=get_object_identifier(row))) }}">{{ formatted_value }}</a>
                  {% else %}{{ formatted_value }}{% endif %}
                </td>
              {% endfor %}
              {% if model_view.remove_label %}<td class="row-action">{{ removal_form(request, model_view, row) }}</td>{% endif %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <footer class="pagination">
      {% set skipped_count = (pagination.page - 1) * pagination.page_size %}
      <span class="caption">{{ skipped_count + 1 }}–{{ skipped_count + pagination.rows | length }} de {{ pagination.count | format_count }}{{ " o más" if request.query_params.get("search") and pagination.count == model_view.max_search_count }}</span>
      {% if pagination.has_previous %}<a class="button-outline" href="{{ pagination.previous_page.url }}">Anterior</a>{% endif %}
      {% if pagination.has_next %}<a class="button-outline" href="{{ pagination.next_page.url }}">Siguiente</a>{% endif %}
    </footer>
  {% elif request.query_params.values() | select | list %}
    {{ no_matches(request) }}
  {% else %}
    {{ empty_state(model_view.icon, model_view.empty_message) }}
  {% endif %}
{% endblock %}
