{% extends "console/form.html" %}

{% block before_form %}
  {% if error %}
    <div class="notice notice-danger" role="alert">
      <strong>{{ error.message }}</strong>
      {% for message in error.row_messages %}<span>{{ message }}</span>{% endfor %}
    </div>
  {% endif %}
{% endblock %}
