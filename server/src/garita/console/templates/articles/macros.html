{% macro status_badge(article, labels) -%}
  {{ labels.STATUS_LABELS[article.status] | format_badge({"published": "positive", "scheduled": "warning"}.get(article.status)) }}
{%- endmacro %}

{% macro stylesheets() -%}
  <link rel="stylesheet" href="/static/article.css">
  <link rel="stylesheet" href="/static/console/articles.css">
{%- endmacro %}
