{% extends "console/base.html" %}
{% from "articles/macros.html" import stylesheets %}

{% block document_title %}Vista previa{% endblock %}

{% block head %}{{ stylesheets() }}{% endblock %}

{% block body %}
  <main class="page article article-preview">
    <p class="notice" role="status">Vista previa. Todavía no se ha guardado nada.</p>
    <p class="overline">
      {{ labels.CATEGORY_LABELS[content.category] if content.kind == "news" else labels.KIND_LABELS[content.kind] }}
      {% if content.is_premium %}<span class="article-premium">Premium</span>{% endif %}
    </p>
    <h1>{{ content.title }}</h1>
    <p class="caption">{{ content.author_role }} · {{ reading_minutes }} min</p>
    {% if cover_url %}<img class="article-cover" src="{{ cover_url }}" alt="">{% endif %}
    <p class="prose"><strong>{{ content.summary }}</strong></p>
    {% if content.symbols %}
      <p class="notice">
        <strong>Gráfico de {{ content.symbols[0] }}</strong>
        {% for level in content.levels %}
          <span>{{ level.label }}: {{ level.price | format_decimal }}{% if level.upper_price %} a {{ level.upper_price | format_decimal }}{% endif %}</span>
        {% endfor %}
      </p>
    {% endif %}
    {# clean_content has sanitized the body. #}
    <div class="prose">{{ content.body | safe }}</div>
  </main>
{% endblock %}
