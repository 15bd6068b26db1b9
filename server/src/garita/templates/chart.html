{% set illustration %}
  <svg viewBox="0 0 96 72" aria-hidden="true">
    <path d="M20 22v44M48 6v46M76 16v44" />
    <rect x="11" y="32" width="18" height="24" rx="4" />
    <rect x="39" y="14" width="18" height="28" rx="4" />
    <rect x="67" y="26" width="18" height="22" rx="4" />
  </svg>
{% endset -%}
<!doctype html>
<html lang="es-PR" data-theme="{{ theme }}" style="--font-scale: {{ font_scale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ instrument.symbol }} · Garita</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/garita.css" />
    <link rel="stylesheet" href="/static/chart/chart.css" />
    <script defer src="/static/vendor/lightweight-charts.standalone.production.js"></script>
    <script type="module" src="/static/chart/main.js"></script>
  </head>
  <body
    data-symbol="{{ instrument.symbol }}"
    data-price-decimals="{{ instrument.price_decimals }}"
    data-timeframe="{{ timeframe }}"
    data-layout="{{ layout }}"
    data-hour-cycle="{{ hour_cycle }}"
  >
    <dl id="legend">
      <div><dt>Apertura</dt><dd data-price="open"></dd></div>
      <div><dt>Máximo</dt><dd data-price="high"></dd></div>
      <div><dt>Mínimo</dt><dd data-price="low"></dd></div>
      <div><dt>Cierre</dt><dd data-price="close"></dd></div>
    </dl>

    <main id="plot" data-state="loading">
      <div id="chart" role="img" aria-label="Gráfico de velas de {{ instrument.name }}"></div>
      <div class="state" data-state="loading" role="progressbar" aria-label="Cargando el gráfico"></div>
      <div class="state" data-state="empty" role="status">
        {{ illustration }}
        <h1>Aún no hay velas de {{ instrument.symbol }}</h1>
        <p>Aparecerán al llegar los precios.<span class="full-only"> Prueba otra temporalidad.</span></p>
      </div>
      <div class="state" data-state="error" role="alert">
        {{ illustration }}
        <h1>No pudimos cargar el gráfico</h1>
        <p>Revisa tu conexión e intenta de nuevo.</p>
        <button id="retry" type="button">Reintentar</button>
      </div>
      <div id="release-menu" role="group" aria-label="Datos publicados en esta vela" hidden></div>
    </main>

    <nav id="timeframes" aria-label="Temporalidad">
      {% for value, label in timeframe_labels.items() %}
      <button type="button" value="{{ value }}" aria-label="{{ label.description }}">
        <span>{{ label.text }}</span>
      </button>
      {% endfor %}
    </nav>

    <nav id="release-links" class="full-only" aria-label="Últimos datos marcados en el gráfico" hidden></nav>

    <footer>
      TradingView Lightweight Charts™
      <span>Copyright (c) 2025 TradingView, Inc.</span>
      <a href="https://www.tradingview.com/" target="_blank" rel="noopener">tradingview.com</a>
    </footer>
  </body>
</html>
