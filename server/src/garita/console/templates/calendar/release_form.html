{% extends "console/layout.html" %}
{% from "console/macros.html" import back_link, csrf_input %}
{% from "calendar/macros.html" import calendar_styles, change_log, importance_meter, status_badge with context %}

{% block head %}{{ calendar_styles() }}{% endblock %}
{% block heading %}{{ get_country_name(events[0].country) }}{% endblock %}
{% block subheading %}{{ format_schedule(events[0].schedule) | capitalize }} · hora de Puerto Rico{% endblock %}
{% block back_link %}{{ back_link(url_for("admin:view-releases"), "Todos los resultados") }}{% endblock %}

{# Tab visits each row's main field first, so that figures can be typed one after another. #}
{% macro result_input(event, name, label, is_main) -%}
  <input name="{{ name }}-{{ event.id }}" aria-label="{{ label }}: {{ event.title }}" autocomplete="off"
         value="{{ results[event.id][name] if results else '' }}"
         {% if is_main %}
           tabindex="1" {{ "autofocus" if event is sameas focused_event }}
           {% if event.id in row_errors %}aria-invalid="true" aria-describedby="error-{{ event.id }}"{% endif %}
         {% endif %}
         {{ kwargs | xmlattr }}>
{%- endmacro %}

{% block content %}
  <form class="release-form" method="post" data-warn-unsaved>
    {{ csrf_input(request) }}
    <input type="hidden" name="confirmed_results" value="{{ confirmed_results }}">
    {% if error %}
      <p class="notice {{ 'notice-warning' if confirmed_results else 'notice-danger' }}" role="alert">{{ error.message }}</p>
    {% endif %}

    {% for event in events %}
      {% set has_figure = event.consensus or event.previous or event.unit %}
      <div class="release-row" role="group" aria-label="{{ event.title }}">
        <div class="release-title">
          <strong>{{ event.title }}</strong>
          <span class="actions">{{ importance_meter(event.importance) }} {{ status_badge(event) }}</span>
        </div>
        <dl><dt>Anterior</dt><dd>{{ event.previous or "–" }}</dd></dl>
        <dl><dt>Consenso</dt><dd>{{ event.consensus or "–" }}</dd></dl>
        <dl><dt>Publicado</dt><dd>{{ event.actual or "–" }}</dd></dl>
        <label class="release-actual">
          <span class="caption">{{ "Corregir" if event.actual else "Actual" }}{% if event.unit %} ({{ event.unit }}){% endif %}</span>
          {{ result_input(event, "actual", "Actual", has_figure) }}
        </label>
        {% if event.id in row_errors %}
          <p class="field-error" id="error-{{ event.id }}">{{ row_errors[event.id] }}</p>
        {% endif %}
        <div class="release-summary">
          {{ result_input(event, "summary", "Resumen", not has_figure, maxlength=max_summary_length,
                          placeholder=event.summary or ("Resumen de una línea (opcional)" if has_figure else "Resumen de una línea")) }}
        </div>
      </div>
    {% endfor %}

    <div class="actions">
      <button class="button" tabindex="1">{{ "Confirmar y publicar" if confirmed_results else "Publicar" }}</button>
      <span class="caption keyboard-hint"><kbd>Tab</kbd> pasa al siguiente dato. <kbd>Intro</kbd> publica. Lo que dejes en blanco no cambia.</span>
    </div>
  </form>
  {{ change_log(changes, show_event=events | length > 1) }}
{% endblock %}
