{% extends "console/record_form.html" %}

{% block heading %}{{ obj.subject }}{% endblock %}
{% block subheading %}{{ obj.user.email }} · {{ obj.created_at | format_instant }}{% endblock %}

{% block before_form %}
  <p class="notice quoted-text">{{ obj.message }}</p>
{% endblock %}
