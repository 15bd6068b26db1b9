{% macro csrf_input(request) -%}
  <input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
{%- endmacro %}

{% macro section_url(request, view) -%}
  {{ request.url_for("admin:list", identity=view.identity) if view.is_model else request.url_for("admin:view-" ~ view.identity) }}
{%- endmacro %}

{% macro render_field(field, label=None) -%}
  <div class="field {{ 'field-inline' if field.type == 'BooleanField' }} {{ 'field-invalid' if field.errors }}">
    {{ field.label(label) }}
    {% if field.errors %}{{ field(aria_invalid="true", aria_describedby=field.id ~ "-error") }}{% else %}{{ field() }}{% endif %}
    {% if field.errors %}<p class="field-error" id="{{ field.id }}-error">{{ field.errors | first }}</p>{% endif %}
    {% if field.description %}<p class="field-hint">{{ field.description }}</p>{% endif %}
  </div>
{%- endmacro %}

{% macro render_form_errors(form) -%}
  {% if form.errors %}
    <p class="notice notice-danger" role="alert">{{ form.form_errors | join(" ") or "Revisa los campos marcados." }}</p>
  {% endif %}
{%- endmacro %}

{% macro render_fields(form) -%}
  {% for field in form if field.type != "HiddenField" %}{{ render_field(field) }}{% endfor %}
{%- endmacro %}

{% macro rich_text_assets() -%}
  <link rel="stylesheet" href="/static/vendor/trix.css">
  <link rel="stylesheet" href="/static/console/rich-text.css">
  <script defer src="/static/vendor/trix.umd.min.js"></script>
  <script defer src="/static/console/rich-text.js"></script>
{%- endmacro %}

{# The list's search, filters and page travel in the query, to and from a record's pages. #}
{% macro keep_query(request, url) %}{{ url }}{{ "?" ~ request.url.query if request.url.query }}{% endmacro %}

{% macro back_link(url, label) -%}
  <a class="back-link" href="{{ url }}"><i class="ti ti-arrow-left" aria-hidden="true"></i>{{ label }}</a>
{%- endmacro %}

{% macro confirmed_action(request, url, label, question, detail="No se puede deshacer.") -%}
  <form method="post" action="{{ url }}">
    {{ csrf_input(request) }}
    <button class="button-text button-danger" data-confirm="{{ question }}" data-confirm-detail="{{ detail }}">{{ label }}</button>
  </form>
{%- endmacro %}

{% macro removal_form(request, model_view, record) -%}
  {% set url = request.url_for("admin:view-" ~ model_view.identity ~ "-handle_removal", pk=get_object_identifier(record)) %}
  {% set _, record_name = model_view.get_list_value(record, model_view.get_list_columns()[0], request) %}
  {{ confirmed_action(request, keep_query(request, url), model_view.remove_label, "¿" ~ model_view.remove_label ~ " «" ~ record_name ~ "»?", model_view.removal_warning) }}
{%- endmacro %}

{% macro search_input(request) -%}
  <input type="search" name="search" aria-label="Buscar" placeholder="Buscar" value="{{ request.query_params.get('search', '') }}">
{%- endmacro %}

{% macro filter_select(request, name, title, choices) -%}
  <select name="{{ name }}" aria-label="{{ title }}" data-submit-on-change>
    <option value="">{{ title }}: todo</option>
    {% for value, label in choices %}
      <option value="{{ value }}" {{ "selected" if request.query_params.get(name) == value }}>{{ label }}</option>
    {% endfor %}
  </select>
{%- endmacro %}

{% macro empty_state(icon, message, action_label=none, action_url=none) -%}
  <div class="empty">
    <i class="{{ icon }}" aria-hidden="true"></i>
    <p>{{ message }}</p>
    {% if action_label %}<a class="button-outline" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
  </div>
{%- endmacro %}

{% macro no_matches(request) -%}
  {{ empty_state("ti ti-search", "Nada coincide con esta búsqueda.", "Ver todo", request.url.path) }}
{%- endmacro %}

{% macro stat(label, value) -%}
  <div class="stat"><span class="caption">{{ label }}</span><strong>{{ value }}</strong></div>
{%- endmacro %}
