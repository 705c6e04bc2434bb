<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Fake payment gateway</title>
  <style>
    body { font-family: system-ui; max-width: 24rem; margin: 3rem auto; padding: 0 1rem; }
    button { display: block; width: 100%; margin-top: 1rem; padding: 1rem; font-size: 1rem; }
  </style>
  <h1>{% if charge.method == "applepay" %}Apple Pay{% else %}3-D Secure{% endif %}</h1>
  <p>Fake payment of {{ charge.amount }} {{ charge.currency }}.</p>
  {% if charge.status == "REQUIRES_ACTION" %}
    <form method="post">
      <button name="decision" value="approve">Approve</button>
      <button name="decision" value="fail">Fail</button>
    </form>
  {% else %}
    <p>Status: {{ charge.status|lower }}. Close this page to return to the app.</p>
  {% endif %}
</html>
