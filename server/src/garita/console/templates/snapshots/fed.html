{% extends "console/form.html" %}
{% from "console/macros.html" import render_field, stat %}

{% block before_form %}
  {% if snapshot %}
    <div class="snapshot">
      <p class="caption">La app muestra estas probabilidades desde el {{ snapshot.updated_at | format_instant }}</p>
      <div class="stats">
        {% for range in snapshot.ranges %}{{ stat(range.target_low ~ "–" ~ range.target_high ~ "%", range.probability | format_decimal ~ "%") }}{% endfor %}
      </div>
    </div>
  {% endif %}
{% endblock %}

{% block fields %}
  <div class="field-row">
    {{ render_field(form.target_low) }}
    {{ render_field(form.target_high) }}
    {{ render_field(form.next_meeting) }}
  </div>

  <div>
    <h2>Con precios de futuros</h2>
    <p class="field-hint">
      Escribe el precio del mes de la reunión y el del mes siguiente. Si ese mes también tiene
      reunión, indica su día y añade el mes anterior o el que le sigue.
    </p>
  </div>
  {% for offset, month_label in month_labels.items() %}
    <div class="field-row">
      {{ render_field(form.prices[loop.index0], month_label) }}
      {% if offset == 0 %}<div><input type="hidden" name="{{ form.decision_days[loop.index0].name }}"></div>{% else %}{{ render_field(form.decision_days[loop.index0], "Día de su decisión, si la hay") }}{% endif %}
    </div>
  {% endfor %}

  <div>
    <h2>O con probabilidades</h2>
    <p class="field-hint">En porcentaje. Deben sumar 100.</p>
  </div>
  <div class="field-row">
    {% for change_label in change_labels.values() %}{{ render_field(form.probabilities[loop.index0], change_label) }}{% endfor %}
  </div>
{% endblock %}
