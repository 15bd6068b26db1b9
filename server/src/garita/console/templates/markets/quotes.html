{% extends "console/form.html" %}
{% from "console/macros.html" import empty_state, render_fields %}

{% block fields %}<div class="field-row">{{ render_fields(form) }}</div>{% endblock %}
{% block buttons %}<button class="button">Publicar cotización</button>{% endblock %}

{% block after_form %}
  <h2>Últimos precios</h2>
  {% if quotes %}
    <div class="table-frame">
      <table>
        <thead><tr><th>Símbolo</th><th>Instrumento</th><th>Precio</th><th>Cambio del día</th><th>Hora</th></tr></thead>
        <tbody>
          {% for quote in quotes %}
            <tr>
              <td class="row-title"><a class="row-link" href="/chart?symbol={{ quote.symbol }}" target="_blank">{{ quote.symbol }}</a></td>
              <td>{{ quote.name }}</td>
              <td>{{ "{:,.{}f}".format(quote.price, quote.price_decimals) }}</td>
              <td class="{{ 'rise' if quote.change_pct > 0 else 'fall' if quote.change_pct < 0 }}">{{ "▲" if quote.change_pct > 0 else "▼" if quote.change_pct < 0 }} {{ quote.change_pct | abs }}%</td>
              <td>{{ quote.as_of | format_instant }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ empty_state("ti ti-currency-dollar", "Aún no hay cotizaciones. Publica una o conecta una fuente.", "Crear una clave de API", url_for("admin:create", identity="api-key")) }}
  {% endif %}
{% endblock %}
