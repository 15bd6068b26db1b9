{% extends "console/layout.html" %}
{% from "console/macros.html" import back_link %}
{% from "markets/macros.html" import import_status %}

{% block head %}
  {% if not candle_import.is_finished %}<meta http-equiv="refresh" content="2">{% endif %}
{% endblock %}
{% block back_link %}{{ back_link(request.url.path, "Importaciones") }}{% endblock %}
{% block subheading %}{{ candle_import.file_name }} · {{ candle_import.symbol }} {{ candle_import.timeframe or "" }}{% endblock %}

{% block content %}
  <div class="form">
    <div>{{ import_status(candle_import) }}</div>
    {% if candle_import.status == "failed" %}
      <p class="notice notice-danger" role="alert"><strong>{{ "La importación quedó incompleta." if candle_import.stored_count else "No se importó nada." }}</strong>{{ candle_import.error_message }}</p>
    {% elif candle_import.status == "completed" %}
      <p class="notice notice-success" role="status">
        <strong>{{ candle_import.stored_count | format_count }} velas importadas.</strong>
        Nuevas o modificadas: {{ candle_import.changed_count | format_count }}.
        Sin cambios: {{ (candle_import.stored_count - candle_import.changed_count) | format_count }}.
      </p>
    {% else %}
      <progress
        aria-label="Avance de la importación"
        {% if candle_import.status == "storing" %}value="{{ candle_import.stored_count }}" max="{{ candle_import.validated_count }}"{% endif %}
      ></progress>
      <p class="notice" role="status">
        <strong>
          {% if candle_import.status == "storing" %}
            {{ candle_import.stored_count | format_count }} de {{ candle_import.validated_count | format_count }} velas guardadas.
          {% else %}
            {{ candle_import.validated_count | format_count }} velas revisadas.
          {% endif %}
        </strong>
        Puedes salir de esta página: la importación continúa.
      </p>
    {% endif %}
    <div class="actions">
      {% if candle_import.status == "completed" %}
        <a class="button" href="/chart?symbol={{ candle_import.symbol }}&amp;timeframe={{ candle_import.timeframe }}" target="_blank">Ver el gráfico</a>
      {% endif %}
      <a class="button-outline" href="{{ request.url.path }}">Importar otro archivo</a>
    </div>
  </div>
{% endblock %}
