{% set has_levels = form.levels.data | selectattr("label") | list %}
<details class="levels" {{ "open" if has_levels or form.levels.errors }}>
  <summary>Niveles y zonas del gráfico</summary>
  <p class="field-hint">
    Un precio dibuja una línea y dos dibujan una zona. Escríbelos sin separador de miles.
    En un artículo premium, solo los ven los miembros.
  </p>
  {% for error in form.levels.errors if error is string %}<p class="field-error">{{ error }}</p>{% endfor %}
  <div class="table-frame">
    <table>
      <thead>
        <tr>{% for field in form.levels[0] %}<th scope="col">{{ field.label.text }}</th>{% endfor %}</tr>
      </thead>
      <tbody>
        {% for level in form.levels %}
          {% set level_number = loop.index %}
          <tr>
            {% for field in level %}
              <td data-label="{{ field.label.text }}">
                {{ field(aria_label=field.label.text ~ " del nivel " ~ level_number, aria_invalid="true" if field.errors else "false") }}
                {% if field.errors %}<p class="field-error">{{ field.errors | first }}</p>{% endif %}
              </td>
            {% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</details>
