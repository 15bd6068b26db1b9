{% macro error_notice(message) %}
  {% if message %}<p class="notice notice-danger" role="alert">{{ message }}</p>{% endif %}
{% endmacro %}

{% macro email_field(email) %}
  <div class="field">
    <label for="email">Correo</label>
    <input id="email" name="email" type="email" autocomplete="username" value="{{ email }}" required>
  </div>
{% endmacro %}

{% macro subscription_notice() %}
  <div class="notice notice-warning">
    <strong>Eliminar la cuenta no cancela tu suscripción.</strong>
    <span>
      Si tienes Premium, cancélala en <a href="https://apps.apple.com/account/subscriptions">App Store</a>
      o en <a href="https://play.google.com/store/account/subscriptions">Google Play</a> para que dejen de cobrarte.
    </span>
  </div>
{% endmacro %}
