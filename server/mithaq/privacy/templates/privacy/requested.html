{% extends "privacy/base.html" %}
{% load i18n %}

{% block content %}
<h1>{% translate "We have your request" %}</h1>
{% if blocker_texts %}
<div class="notice">
  <p>{% blocktranslate %}We will delete your account on {{ due_date }} at the earliest, once these are settled:{% endblocktranslate %}</p>
  <ul>{% for text in blocker_texts %}<li>{{ text }}</li>{% endfor %}</ul>
</div>
{% else %}
<p>{% blocktranslate %}We will delete your account on {{ due_date }}.{% endblocktranslate %}</p>
{% endif %}
<p>{% translate "We will tell you when it is done. To follow or cancel the request, sign in to the app." %}</p>
<a class="button" href="{{ app_link }}">{% translate "Open the app" %}</a>
{% endblock %}
