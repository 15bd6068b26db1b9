{# A page with one form. It needs `form`; `submit_label` names the button. #}
{% extends "console/layout.html" %}
{% from "console/macros.html" import csrf_input, render_fields, render_form_errors, rich_text_assets %}

{% block head %}
  {% for field in form if field.type == "RichTextField" %}{% if loop.first %}{{ rich_text_assets() }}{% endif %}{% endfor %}
{% endblock %}

{% block content %}
  {% block before_form %}{% endblock %}
  <form class="form" method="post" enctype="multipart/form-data" data-warn-unsaved>
    {{ csrf_input(request) }}
    {% for field in form if field.type == "HiddenField" %}{{ field() }}{% endfor %}
    {{ render_form_errors(form) }}
    {% block fields %}{{ render_fields(form) }}{% endblock %}
    <div class="actions">
      {% block buttons %}<button class="button">{{ submit_label or "Guardar" }}</button>{% endblock %}
    </div>
  </form>
  {% block after_form %}{% endblock %}
{% endblock %}
