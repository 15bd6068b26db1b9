{% extends "console/form.html" %}
{% from "console/macros.html" import render_field %}

{% block fields %}
  {% for row in [[form.symbol, form.timeframe, form.start_time], [form.open, form.high, form.low, form.close]] %}
    <div class="field-row">{% for field in row %}{{ render_field(field) }}{% endfor %}</div>
  {% endfor %}
  <p class="notice">
    El día empieza a las 5:00 p. m. de Nueva York, y la semana, el domingo a esa hora.
    Para quitar un precio erróneo de todas las temporalidades, corrige su vela de 1 minuto.
  </p>
{% endblock %}
{% block buttons %}<button class="button">Guardar vela</button>{% endblock %}
