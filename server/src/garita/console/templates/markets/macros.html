{% macro import_status(candle_import) -%}
  {% set label, tone = {
    "queued": ("En espera", none),
    "validating": ("Revisando", "warning"),
    "storing": ("Guardando", "warning"),
    "completed": ("Importado", "positive"),
    "failed": ("Rechazado", "danger"),
  }[candle_import.status] %}
  {{ label | format_badge(tone) }}
{%- endmacro %}
