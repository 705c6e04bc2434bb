<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <title>Mithaq outbox</title>
  <style>
    body { font-family: system-ui; max-width: 44rem; margin: 2rem auto; }
    article { border-top: 1px solid #e3e5ec; padding: 1rem 0; }
    p { white-space: pre-line; }
    iframe { width: 100%; height: 28rem; border: 0; }
  </style>
  <h1>Sent email, SMS and push</h1>
  {% for message in sent_messages %}
    <article>
      <small>{{ message.channel }} to {{ message.recipient }} at {{ message.created_at|date:"c" }}</small>
      <h3 dir="auto">{{ message.subject }}</h3>
      <p dir="auto">{{ message.body }}</p>
      {% if message.html %}
        <details><summary>HTML</summary><iframe sandbox srcdoc="{{ message.html }}"></iframe></details>
      {% endif %}
    </article>
  {% empty %}
    <p>Nothing has been sent.</p>
  {% endfor %}
</html>
