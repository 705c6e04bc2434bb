{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% translate "Delete your account" %} · {% translate "Mithaq" %}</title>
    <style>
      :root {
        color-scheme: light dark;
        --page: #f3f4f8; --surface: #fff; --text: #12171f; --secondary: #5c6472;
        --divider: #e3e5ec; --outline: #858c99; --fill: #0a5fd6; --primary: #0a5fd6;
        --warning: #8f5300; --warning-container: #fff1d9; --danger: #c4281c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0c0e12; --surface: #1a1d24; --text: #eef0f5; --secondary: #9ca4b3;
          --divider: #2c303a; --outline: #6f7787; --fill: #1c6be0; --primary: #6faeff;
          --warning: #ffbe55; --warning-container: #3a2a0c; --danger: #ff8a80;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body { max-width: 520px; margin: 0 auto; padding: 24px 16px; background: var(--page); color: var(--text); font: 16px/26px 'IBM Plex Sans Arabic', system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 16px; }
      header strong { color: var(--primary); font-size: 28px; font-weight: 600; line-height: 44px; }
      main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
      main { padding: 24px 16px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
      h1 { font-size: 20px; font-weight: 600; line-height: 32px; }
      p, ul { color: var(--secondary); font-size: 14px; line-height: 23px; }
      ul { display: grid; gap: 8px; padding-inline-start: 20px; }
      a { padding: 9px 0; color: var(--primary); font-weight: 500; text-align: center; text-decoration: none; }
      label { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; font-size: 14px; font-weight: 500; }
      input, select { height: 52px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-size: 16px; font-weight: 400; }
      input[aria-invalid] { border-color: var(--danger); }
      input[name='code'] { font-size: 28px; text-align: center; }
      button, .button { padding: 13px; border: 0; border-radius: 14px; background: var(--fill); color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
      button.danger { background: #c4281c; }
      button:active, .button:active { opacity: 0.8; }
      [role='alert'] { color: var(--danger); font-weight: 400; }
      .notice { display: grid; gap: 8px; padding: 12px; border-radius: 12px; background: var(--warning-container); }
      .notice * { color: var(--warning); }
    </style>
  </head>
  <body>
    <header>
      <strong>{% translate "Mithaq" %}</strong>
      {% block language_link %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
