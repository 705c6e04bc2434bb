{% extends "privacy/base.html" %}
{% load i18n %}

{% block language_link %}
{% if is_rtl %}<a href="?lang=en" lang="en">English</a>{% else %}<a href="?lang=ar" lang="ar">العربية</a>{% endif %}
{% endblock %}

{% block content %}
<h1>{% translate "Delete your account" %}</h1>
<ul>
  <li>{% translate "We erase your profile, jobs, proposals, messages and files for good." %}</li>
  <li>{% translate "We keep the financial records: payments, withdrawals and invoices." %}</li>
  <li>{% translate "The deletion waits until your contracts have ended and your balance is withdrawn." %}</li>
  <li>{% blocktranslate count days=grace_period_days %}You have {{ days }} day to change your mind.{% plural %}You have {{ days }} days to change your mind.{% endblocktranslate %}</li>
</ul>
<form method="post">
  {% csrf_token %}
  <label>
    {% translate "Email or mobile number" %}
    <input name="address" value="{{ address }}" dir="ltr" inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" required {% if error %}aria-invalid="true"{% endif %} />
    {% if error %}<span role="alert">{{ error }}</span>{% endif %}
  </label>
  <label>
    {% translate "Country, if you entered a number" %}
    <select name="country">
      {% for name, code in countries %}<option value="{{ code }}"{% if code == country %} selected{% endif %}>{{ name }}</option>{% endfor %}
    </select>
  </label>
  <button>{% translate "Send me a code" %}</button>
</form>
{% endblock %}
