{% extends "console/layout.html" %}
{% from "console/macros.html" import csrf_input, empty_state %}

{% block head %}<link rel="stylesheet" href="/static/console/answer-reports.css">{% endblock %}

{% block actions %}
  <a class="button-outline" href="?status={{ 'pending' if is_reviewed else 'reviewed' }}">
    {{ "Ver pendientes" if is_reviewed else "Ver revisadas" }}
  </a>
{% endblock %}

{% block content %}
  {% for report in reports %}
    <article class="report">
      <header>
        {{ labels_by_reason[report.reason] | format_badge(none if is_reviewed else "warning") }}
        <span class="caption">{{ report.created_at | format_instant }}</span>
      </header>
      <h2 class="report-question">{{ report.question_text }}</h2>
      <p class="report-answer">{{ report.answer_text | replace("**", "") }}</p>
      {% if is_reviewed %}
        <p class="caption">Revisada el {{ report.reviewed_at | format_instant }}</p>
      {% else %}
        <form method="post" action="{{ url_for('admin:view-review-report', report_id=report.id) }}">
          {{ csrf_input(request) }}
          <button class="button-outline">Marcar como revisada</button>
        </form>
      {% endif %}
    </article>
  {% else %}
    {{ empty_state("ti ti-flag", "Todavía no hay respuestas revisadas." if is_reviewed else "No hay respuestas pendientes de revisión.") }}
  {% endfor %}
  {% if next_cursor %}
    <footer class="pagination">
      <a class="button-outline" href="{{ request.url.include_query_params(cursor=next_cursor) }}">Más antiguas</a>
    </footer>
  {% endif %}
{% endblock %}
