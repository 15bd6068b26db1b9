{% extends "console/form.html" %}
{% from "markets/macros.html" import import_status %}

{% block buttons %}<button class="button">Importar</button>{% endblock %}

{% block after_form %}
  {% if imports %}
    <h2>Últimas importaciones</h2>
    <div class="table-frame">
      <table>
        <thead><tr><th>Archivo</th><th>Instrumento</th><th>Velas</th><th>Estado</th><th>Fecha</th></tr></thead>
        <tbody>
          {% for candle_import in imports %}
            <tr>
              <td class="row-title"><a class="row-link" href="?id={{ candle_import.id }}">{{ candle_import.file_name }}</a></td>
              <td>{{ candle_import.symbol }} {{ candle_import.timeframe or "" }}</td>
              <td data-label="Velas">{{ candle_import.stored_count | format_count }}</td>
              <td>{{ import_status(candle_import) }}</td>
              <td>{{ candle_import.created_at | format_instant }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% endif %}
{% endblock %}
