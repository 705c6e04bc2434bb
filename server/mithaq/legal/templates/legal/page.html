<!doctype html>
<html lang="{{ locale }}" dir="{{ texts.direction }}">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>{{ page.title }} · {{ texts.brand }}</title>
  <style>
    :root { color-scheme: light dark; --page: #f3f4f8; --surface: #fff; --text: #12171f; --secondary: #5c6472; --divider: #e3e5ec; --primary: #0a5fd6; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #0c0e12; --surface: #1a1d24; --text: #eef0f5; --secondary: #9ca4b3; --divider: #2c303a; --primary: #6faeff; }
    }
    body { max-width: 720px; margin: 0 auto; padding: 16px; background: var(--page); color: var(--text); font: 16px/1.8 system-ui, sans-serif; overflow-wrap: anywhere; }
    header, nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 16px; }
    header strong { color: var(--primary); font-size: 24px; }
    a { padding: 8px 0; color: var(--primary); }
    a[aria-current] { color: var(--secondary); text-decoration: none; }
    main { margin: 12px 0; padding: 4px 20px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
    h1 { margin-bottom: 0; font-size: 26px; }
    h2 { margin: 24px 0 0; font-size: 18px; }
    p { margin: 4px 0 12px; }
    .summary { color: var(--secondary); }
  </style>
</head>
<body>
  <header>
    <strong>{{ texts.brand }}</strong>
    <a href="{% url 'legal-page' texts.other_locale slug %}" lang="{{ texts.other_locale }}">{{ texts.other_language }}</a>
  </header>
  <main>
    <h1>{{ page.title }}</h1>
    <p class="summary">{{ page.summary }}<br />{{ texts.version_label }} <bdi dir="ltr">{{ page.version }}</bdi></p>
    {% for section in page.sections %}
    <h2>{{ section.heading }}</h2>
    {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
    {% endfor %}
  </main>
  <nav>
    {% for page_slug, text in texts.pages.items %}
    <a href="{% url 'legal-page' locale page_slug %}"{% if page_slug == slug %} aria-current="page"{% endif %}>{{ text.title }}</a>
    {% endfor %}
  </nav>
</body>
</html>
