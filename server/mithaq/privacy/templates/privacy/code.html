{% extends "privacy/base.html" %}
{% load i18n %}

{% block content %}
<h1>{% translate "Enter the code" %}</h1>
<p>
  {% translate "If an account has this address, we have sent it a six-digit code:" %}
  <br /><strong><bdi dir="ltr">{{ address }}</bdi></strong>
</p>
<form method="post">
  {% csrf_token %}
  <input type="hidden" name="address" value="{{ address }}" />
  <label>
    {% translate "Confirmation code" %}
    <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required autofocus {% if error %}aria-invalid="true"{% endif %} />
    {% if error %}<span role="alert">{{ error }}</span>{% endif %}
  </label>
  <button class="danger">{% translate "Delete my account" %}</button>
</form>
<a href="?lang={{ language }}">{% translate "Ask for a new code" %}</a>
{% endblock %}
