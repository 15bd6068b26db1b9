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
  <script defer src="/static/vendor/trix.umd.min.js"></script>
  <script defer src="/static/console/rich-text.js"></script>
{%- endmacro %}

{% macro removal_form(request, model_view, record) -%}
  <form method="post" data-confirm="¿{{ model_view.remove_label }}? No se puede deshacer."
        action="{{ request.url_for('admin:view-' ~ model_view.identity ~ '-handle_removal', pk=get_object_identifier(record)) }}">
    {{ csrf_input(request) }}
    <button class="button-text button-danger">{{ model_view.remove_label }}</button>
  </form>
{%- endmacro %}
