{# The create and edit page of a ServiceModelView. SQLAdmin reads the values of the `save` buttons. #}
{% extends "console/form.html" %}
{% from "console/macros.html" import back_link, keep_query, removal_form, section_url %}
{% set list_url = keep_query(request, section_url(request, model_view)) %}

{% block back_link %}{{ back_link(list_url, model_view.name_plural) }}{% endblock %}
{% block heading %}{{ "Editar " ~ model_view.name | lower if obj else model_view.create_label }}{% endblock %}

{% block actions %}
  {% if obj and model_view.remove_label %}{{ removal_form(request, model_view, obj) }}{% endif %}
{% endblock %}

{% block buttons %}
  <button class="button" name="save" value="Save">Guardar</button>
  {% if model_view.can_edit %}
    <button class="button-outline" name="save" value="Save and continue editing">Guardar y seguir</button>
  {% endif %}
  <a class="button-text" href="{{ list_url }}">Cancelar</a>
{% endblock %}
