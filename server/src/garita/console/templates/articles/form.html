{% extends "console/layout.html" %}
{% from "console/macros.html" import back_link, confirmed_action, csrf_input, render_field, render_form_errors, rich_text_assets %}
{% from "articles/macros.html" import status_badge, stylesheets %}

{% block head %}{{ stylesheets() }}{{ rich_text_assets() }}{% endblock %}

{% block back_link %}{{ back_link(url_for("admin:view-articles"), "Artículos") }}{% endblock %}
{% block heading %}{{ "Editar artículo" if article else "Nuevo artículo" }}{% endblock %}

{% block subheading %}
  {% if article %}
    {{ status_badge(article, labels) }} {{ article.published_at | format_instant if article.published_at }}
  {% else %}
    Los lectores no lo verán hasta que se publique.
  {% endif %}
{% endblock %}

{% block actions %}
  {% if article %}
    {% if article.status == "published" %}
      <a class="button-text" href="{{ article.share_path }}" target="_blank">Abrir enlace público</a>
    {% endif %}
    {{ confirmed_action(request, url_for("admin:view-article-remove", article_id=article.id), "Eliminar", "¿Eliminar «" ~ article.title ~ "»?",
                        "También sale de los guardados de los lectores. No se puede deshacer.") }}
  {% endif %}
{% endblock %}

{% block content %}
  {% set form_url = url_for("admin:view-article-edit", article_id=article.id) if article else url_for("admin:view-article-create") %}
  <form class="form article-form" method="post" action="{{ form_url }}" enctype="multipart/form-data" data-warn-unsaved>
    {{ csrf_input(request) }}{{ form.article_id() }}{{ form.version() }}{{ form.cover_id() }}
    {{ render_form_errors(form) }}
    {% if is_stale %}
      <p class="notice">
        <span>
          Tu texto sigue aquí.
          <a href="{{ url_for('admin:view-article-edit', article_id=form.article_id.data) }}" target="_blank">Abre la versión guardada</a>
          en otra pestaña y pasa allí tus cambios.
        </span>
      </p>
    {% endif %}

    <div class="editor-columns">
      <div class="editor-column">
        {{ render_field(form.title) }}
        {{ render_field(form.summary) }}
        {{ render_field(form.body) }}
        {{ render_field(form.symbol) }}
        {% include "articles/levels.html" %}
      </div>
      <div class="editor-column">
        {{ render_field(form.kind) }}
        {{ render_field(form.category) }}
        {{ render_field(form.author_role) }}
        {{ render_field(form.is_premium) }}
        {{ render_field(form.cover) }}
        {% if cover_url %}
          <img class="article-cover" src="{{ cover_url }}" alt="Portada actual">
          {{ render_field(form.remove_cover) }}
        {% endif %}
        {% if not article or article.status != "published" %}{{ render_field(form.scheduled_at) }}{% endif %}
      </div>
    </div>

    {# The Enter key presses the first button, which therefore keeps the article's status. #}
    <div class="actions editor-actions">
      {% if article and article.status == "published" %}
        <button class="button" name="status" value="published">Guardar cambios</button>
        <button class="button-outline" name="status" value="draft" data-confirm="¿Retirar el artículo?" data-confirm-detail="Los lectores dejarán de verlo.">Retirar</button>
      {% elif article and article.status == "scheduled" %}
        <button class="button" name="status" value="scheduled">Guardar cambios</button>
        <button class="button-outline" name="status" value="published">Publicar ahora</button>
        <button class="button-outline" name="status" value="draft">Volver a borrador</button>
      {% else %}
        <button class="button-outline" name="status" value="draft">Guardar borrador</button>
        <button class="button-outline" name="status" value="scheduled">Programar</button>
        <button class="button" name="status" value="published">Publicar ahora</button>
      {% endif %}
      <button class="button-text" name="status" value="draft" formaction="{{ url_for('admin:view-article-preview') }}" formtarget="_blank">Vista previa</button>
    </div>
  </form>
{% endblock %}
