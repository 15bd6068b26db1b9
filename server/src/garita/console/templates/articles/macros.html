{% macro status_badge(article, labels) -%}
  <span class="badge {{ {'published': 'badge-positive', 'scheduled': 'badge-warning'}.get(article.status, '') }}">{{ labels.STATUS_LABELS[article.status] }}</span>
{%- endmacro %}

{% macro stylesheets() -%}
  <link rel="stylesheet" href="/static/article.css">
  <link rel="stylesheet" href="/static/console/articles.css">
{%- endmacro %}
