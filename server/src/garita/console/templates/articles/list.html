{% extends "console/layout.html" %}
{% from "console/macros.html" import empty_state, filter_select, no_matches, search_input %}
{% from "articles/macros.html" import status_badge, stylesheets %}

{% block head %}{{ stylesheets() }}{% endblock %}

{% block actions %}<a class="button" href="{{ url_for('admin:view-article-create') }}">Nuevo artículo</a>{% endblock %}

{% block content %}
  <form class="toolbar" method="get" role="search">
    {{ search_input(request) }}
    {{ filter_select(request, "status", "Estado", labels.STATUS_LABELS.items()) }}
    <button class="button-outline">Buscar</button>
  </form>

  {% if articles %}
    <div class="table-frame">
      <table>
        <thead>
          <tr><th scope="col">Artículo</th><th scope="col">Estado</th><th scope="col">Publicación</th></tr>
        </thead>
        <tbody>
          {% for article in articles %}
            <tr>
              <td class="row-title">
                <div class="article-cell">
                  {% if article.cover_id %}
                    <img src="{{ article.cover_thumbnail_url }}" alt="" loading="lazy">
                  {% else %}
                    <i class="ti ti-news" aria-hidden="true"></i>
                  {% endif %}
                  <div>
                    <a class="row-link" href="{{ url_for('admin:view-article-edit', article_id=article.id) }}">{{ article.title }}</a>
                    <p class="caption">
                      {{ labels.KIND_LABELS[article.kind] }} · {{ labels.CATEGORY_LABELS[article.category] }}
                      {% if article.is_premium %}<span class="article-premium">Premium</span>{% endif %}
                    </p>
                  </div>
                </div>
              </td>
              <td>{{ status_badge(article, labels) }}</td>
              <td class="no-wrap">{{ article.published_at | format_instant if article.published_at else "–" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <footer class="pagination">
      <span class="caption">Primero, los guardados más recientemente.</span>
      {% if "cursor" in request.query_params %}<a class="button-outline" href="{{ request.url.remove_query_params('cursor') }}">Volver al principio</a>{% endif %}
      {% if next_cursor %}<a class="button-outline" href="{{ request.url.include_query_params(cursor=next_cursor) }}">Siguiente</a>{% endif %}
    </footer>
  {% elif request.query_params.values() | select | list %}
    {{ no_matches(request) }}
  {% else %}
    {{ empty_state("ti ti-news", "Todavía no hay artículos.", "Escribir el primero", url_for("admin:view-article-create")) }}
  {% endif %}
{% endblock %}
