<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <style>
      body { max-width: 420px; margin: 20vh auto 0; padding: 16px; background: #f3f4f8; color: #12171f; font: 16px/26px system-ui, sans-serif; text-align: center; }
      h1 { color: #0a5fd6; }
      a { display: block; padding: 13px; border-radius: 14px; background: #0a5fd6; color: #fff; font-weight: 600; text-decoration: none; }
    </style>
    {% block head %}
    <meta http-equiv="refresh" content="0; url={{ url }}" />
    <title>ميثاق</title>
    {% endblock %}
  </head>
  <body>
    <h1>ميثاق</h1>
    {% block preview %}{% endblock %}
    <p>افتح هذا الرابط من الهاتف الذي عليه تطبيق ميثاق.</p>
    <p lang="en" dir="ltr">Open this link on the phone that has the Mithaq app.</p>
    <a href="{{ url }}">افتح التطبيق · Open the app</a>
  </body>
</html>
