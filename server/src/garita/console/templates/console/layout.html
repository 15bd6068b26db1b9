{% extends "console/base.html" %}

{% block document_title %}{{ self.heading() }}{% endblock %}

{% block body %}
  <div class="console">
    {% include "console/menu.html" %}
    <main>
      {% block back_link %}{% endblock %}
      <header class="page-header">
        <div>
          <h1>{% block heading %}{{ title }}{% endblock %}</h1>
          <p class="muted">{% block subheading %}{{ subtitle }}{% endblock %}</p>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </header>
      {% for flash in get_flashed_messages(request) %}
        <p class="notice notice-{{ flash.category }}" role="status">
          {% if flash.title %}<strong>{{ flash.title }}</strong>{% endif %}
          <span>{{ flash.message }}</span>
        </p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </div>
  {# submission.js fills it in from a button's data-confirm and data-confirm-detail. #}
  <dialog id="confirmation" aria-labelledby="confirmation-question">
    <h2 id="confirmation-question"></h2>
    <p></p>
    <div class="actions">
      <button class="button-outline" data-dismiss>Volver</button>
      <button class="button button-danger" data-accept></button>
    </div>
  </dialog>
{% endblock %}
