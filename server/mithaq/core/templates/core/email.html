{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #f3f4f8">
    {# Mail clients drop style sheets and the attributes of the html element. #}
    <div
      dir="{{ is_rtl|yesno:'rtl,ltr' }}"
      style="max-width: 520px; margin: 0 auto; padding: 24px 16px; color: #12171f; font: 16px/26px 'IBM Plex Sans Arabic', Tahoma, Arial, sans-serif; text-align: {{ is_rtl|yesno:'right,left' }}"
    >
      <p style="margin: 0 0 16px; color: #0a5fd6; font-size: 28px; font-weight: 600; line-height: 44px">{% translate "Mithaq" %}</p>
      <div style="padding: 24px; border: 1px solid #e3e5ec; border-radius: 16px; background: #ffffff">
        <h1 style="margin: 0; font-size: 20px; line-height: 32px">{{ subject }}</h1>
        {% if code %}
        <p dir="ltr" style="margin: 16px 0 0; padding: 12px; border-radius: 12px; background: #e8f0fe; color: #0a5fd6; font-size: 34px; font-weight: 600; line-height: 50px; text-align: center">{{ code }}</p>
        {% endif %}
        {% for paragraph in paragraphs %}
        <p style="margin: 16px 0 0">{{ paragraph|linebreaksbr }}</p>
        {% endfor %}
        {% if action %}
        <a href="{{ action.url }}" style="display: block; margin-top: 24px; padding: 13px; border-radius: 14px; background: #0a5fd6; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ action.label }}</a>
        {% endif %}
      </div>
      <p style="margin: 16px 0 0; color: #5c6472; font-size: 13px; line-height: 20px">{% translate "Mithaq never asks for your password or your code." %}</p>
    </div>
  </body>
</html>
