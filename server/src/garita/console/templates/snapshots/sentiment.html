{% extends "console/form.html" %}

{% block before_form %}
  {% if snapshot %}
    <p class="notice">
      <strong>La app muestra {{ snapshot.value }}</strong>
      <span class="caption">Actualizado el {{ snapshot.updated_at | format_instant }}</span>
    </p>
  {% endif %}
{% endblock %}
