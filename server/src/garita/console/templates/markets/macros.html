{% macro import_status(candle_import) -%}
  {% set label, class_name = {
    "queued": ("En espera", ""),
    "validating": ("Revisando", "badge-warning"),
    "storing": ("Guardando", "badge-warning"),
    "completed": ("Importado", "badge-positive"),
    "failed": ("Rechazado", "badge-danger"),
  }[candle_import.status] %}
  <span class="badge {{ class_name }}">{{ label }}</span>
{%- endmacro %}

{% macro count(value) %}{{ "{:,}".format(value) }}{% endmacro %}
