{% extends "page.html" %}

{% block title %}{{ article.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/static/article.css">
  <link rel="canonical" href="{{ public_url }}{{ share_path }}">
  <meta name="description" content="{{ article.summary }}">
  <meta property="og:type" content="article">
  <meta property="og:site_name" content="Garita">
  <meta property="og:locale" content="es_LA">
  <meta property="og:url" content="{{ public_url }}{{ share_path }}">
  <meta property="og:title" content="{{ article.title }}">
  <meta property="og:description" content="{{ article.summary }}">
  <meta property="article:published_time" content="{{ article.published_at.isoformat() }}">
  {% if article.cover_image_url %}
    <meta property="og:image" content="{{ public_url }}{{ article.cover_image_url }}">
  {% endif %}
  <meta name="twitter:card" content="{{ 'summary_large_image' if article.cover_image_url else 'summary' }}">
{% endblock %}

{% block content %}
  <article class="article">
    {% if article.cover_image_url %}<img class="article-cover" src="{{ article.cover_image_url }}" alt="">{% endif %}
    <p class="overline">{{ category_label }}{% if article.is_premium %} <span class="article-premium">Premium</span>{% endif %}</p>
    <h1>{{ article.title }}</h1>
    <p class="caption">{{ article.author_role }} · {{ article.reading_minutes }} min de lectura</p>
    <p class="prose">{{ article.summary }}</p>
    <a class="button" href="garita://articles/{{ article.id }}">Leer en la app de Garita</a>
    <p class="caption article-store-hint">¿No la tienes? Busca Garita en App Store o en Google Play.</p>
    <p class="caption article-disclaimer">
      Contenido educativo. No es asesoría financiera. Operar implica riesgo de pérdida.
    </p>
  </article>
{% endblock %}
