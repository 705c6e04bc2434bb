{% extends "notifications/app_link.html" %}

{% block head %}
<title>{% if title %}{{ title }} · {% endif %}ميثاق</title>
<meta property="og:site_name" content="ميثاق · Mithaq" />
<meta property="og:type" content="website" />
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:title" content="{{ title|default:'ميثاق' }}" />
<meta property="og:description" content="{{ description }}" />
<style>
  body { margin-top: 0; }
  article { margin-bottom: 24px; padding: 16px; border: 1px solid #e3e5ec; border-radius: 16px; background: #fff; text-align: start; overflow-wrap: anywhere; }
  article h2 { margin: 0; font-size: 20px; line-height: 32px; }
  article p { margin: 8px 0 0; color: #5c6472; }
</style>
{% endblock %}

{% block preview %}
<article>
  {% if title %}
  <h2 dir="auto">{{ title }}</h2>
  {% if description %}<p dir="auto">{{ description }}</p>{% endif %}
  {% else %}
  <h2>هذه الصفحة لم تعد متاحة</h2>
  <p lang="en" dir="ltr">This page is no longer available.</p>
  {% endif %}
</article>
{% endblock %}
