{% extends "console/form.html" %}
{% from "console/macros.html" import render_fields %}

{% block fields %}
  <div class="field-row">{{ render_fields(form) }}</div>
  <p class="notice notice-warning">Se borran semanas completas, en todas las temporalidades.</p>
{% endblock %}
{% block buttons %}
  <button class="button button-danger" data-confirm="¿Borrar las velas de esas semanas?" data-confirm-detail="No se puede deshacer.">Borrar velas</button>
{% endblock %}
