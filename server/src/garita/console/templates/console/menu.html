{% from "console/macros.html" import csrf_input, section_url %}
{% set current_identity = request.url.path.split("/")[2] %}

{% set brand %}<a class="brand" href="{{ url_for('admin:index') }}"><img src="/static/logo.svg" alt="">Garita</a>{% endset %}

<div class="top-bar">
  {{ brand }}
  <button class="button-text" popovertarget="sidebar"><i class="ti ti-menu-2" aria-hidden="true"></i>Menú</button>
</div>
<div class="sidebar" id="sidebar" popover>
  {{ brand }}
  <nav class="menu" aria-label="Secciones">
    <a href="{{ url_for('admin:index') }}" {% if not current_identity %}aria-current="page"{% endif %}>
      <i class="ti ti-home" aria-hidden="true"></i>Inicio
    </a>
    {% for category in menu_categories %}
      {% set views = admin.views | selectattr("category", "eq", category) | list %}
      <details {{ "open" if category in expanded_categories or current_identity in views | map(attribute="identity") | list }}>
        <summary class="overline">{{ category }}<i class="ti ti-chevron-right" aria-hidden="true"></i></summary>
        {% for view in views %}
          <a href="{{ section_url(request, view) }}" {% if view.identity == current_identity %}aria-current="page"{% endif %}>
            <i class="{{ view.icon }}" aria-hidden="true"></i>{{ view.name_plural or view.name }}
          </a>
        {% endfor %}
      </details>
    {% endfor %}
  </nav>
  <form class="sign-out" method="post" action="{{ url_for('admin:logout') }}">
    {{ csrf_input(request) }}
    <p class="caption">{{ request.state.editor.email }}</p>
    <button class="button-text">Cerrar sesión</button>
  </form>
</div>
