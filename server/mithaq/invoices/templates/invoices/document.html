<!doctype html>
<html lang="ar" dir="rtl">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>{{ title.en }} {{ document.number }}</title>
  <style>
    {% for weight, font in fonts.items %}
    @font-face { font-family: Plex; font-weight: {{ weight }}; src: url(data:font/woff2;base64,{{ font }}) format("woff2"); }
    {% endfor %}
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { padding: 6%; background: #fff; color: #12171f; font: 13px/1.65 Plex, sans-serif; overflow-wrap: anywhere; }
    h1 { font-size: 22px; font-weight: 600; }
    h2, dt, thead th { color: #5c6472; font-size: 11.5px; font-weight: 400; }
    strong { font-weight: 600; }
    small { display: block; color: #5c6472; font-size: 11.5px; font-weight: 400; }
    header, .row { display: flex; justify-content: space-between; gap: 16px; }
    header { align-items: center; padding-bottom: 16px; border-bottom: 2px solid #0a5fd6; }
    .brand { color: #0a5fd6; font-size: 30px; font-weight: 600; line-height: 1.3; text-align: end; }
    .brand small { color: inherit; font-size: 13px; }
    .row { margin-top: 20px; break-inside: avoid; }
    .party { flex: 1; min-width: 0; padding: 14px 16px; border: 1px solid #e3e5ec; border-radius: 12px; }
    .party dl div { margin-top: 6px; }
    table { width: 100%; margin-top: 20px; border-collapse: collapse; }
    th, td { padding: 9px 14px; border-bottom: 1px solid #e3e5ec; font-weight: 400; text-align: start; }
    tr > :last-child { text-align: end; white-space: nowrap; }
    thead th { background: #f3f4f8; }
    .total > * { border: 0; background: #e8f0fe; color: #0a5fd6; font-size: 16px; font-weight: 600; }
    footer { align-items: center; color: #5c6472; font-size: 11.5px; }
    footer svg { flex: none; width: 160px; height: 160px; shape-rendering: crispEdges; }
  </style>
</head>
<body>
  <header>
    <h1>{{ title.ar }}<small lang="en">{{ title.en }}</small></h1>
    <p class="brand">ميثاق<small lang="en">Mithaq</small></p>
  </header>

  <dl class="row">
    <div><dt>الرقم · Number</dt><dd><strong>{{ document.number }}</strong></dd></div>
    <div><dt>تاريخ الإصدار · Issued</dt><dd><bdi dir="ltr">{{ document.created_at|date:"Y-m-d H:i" }}</bdi></dd></div>
    <div>
      <dt>{% if is_invoice %}تاريخ التوريد · Supplied{% elif is_refund %}تاريخ الاسترداد · Refunded{% else %}تاريخ الدفع · Paid{% endif %}</dt>
      <dd><bdi dir="ltr">{{ document.transacted_at|date:"Y-m-d H:i" }}</bdi></dd>
    </div>
  </dl>

  <div class="row">
    <section class="party">
      <h2>{% if is_invoice %}المورّد · Seller{% else %}صادر عن · Issued by{% endif %}</h2>
      <p><strong><bdi>{{ document.seller.name_ar }}</bdi></strong><small><bdi>{{ document.seller.name_en }}</bdi></small></p>
      <dl>
        <div><dt>العنوان · Address</dt><dd><bdi>{{ document.seller.address_ar }}</bdi><small><bdi dir="ltr">{{ document.seller.address_en }}</bdi></small></dd></div>
        <div><dt>السجل التجاري · Commercial registration</dt><dd>{{ document.seller.registration_number }}</dd></div>
        <div><dt>الرقم الضريبي · VAT number</dt><dd>{{ document.seller.vat_number }}</dd></div>
      </dl>
    </section>
    <section class="party">
      <h2>العميل · Customer</h2>
      <p><strong><bdi>{{ document.customer_name }}</bdi></strong></p>
      <dl>
        {% if document.company_name %}<div><dt>المنشأة · Company</dt><dd><bdi>{{ document.company_name }}</bdi></dd></div>{% endif %}
        {% if document.customer_vat_number %}<div><dt>الرقم الضريبي · VAT number</dt><dd>{{ document.customer_vat_number }}</dd></div>{% endif %}
        {% if document.is_wallet_refund %}
        <div><dt>أُعيد إلى · Refunded to</dt><dd>محفظة ميثاق · Mithaq wallet</dd></div>
        {% elif brand_name %}
        <div>
          <dt>{% if is_refund %}أُعيد إلى · Refunded to{% else %}طريقة الدفع · Payment method{% endif %}</dt>
          <dd><bdi dir="ltr">{{ brand_name }}{% if document.card_last_four %} •••• {{ document.card_last_four }}{% endif %}</bdi></dd>
        </div>
        {% endif %}
        {% if is_refund %}<div><dt>إيصال الدفع الأصلي · Original receipt</dt><dd>{{ document.payment_receipt_number }}</dd></div>{% endif %}
        <div><dt>المشروع · Job</dt><dd><bdi>{{ document.job_title }}</bdi></dd></div>
        {% if document.milestone_title %}<div><dt>المرحلة · Milestone</dt><dd><bdi>{{ document.milestone_title }}</bdi></dd></div>{% endif %}
        {% if document.week_start %}<div><dt>بداية الأسبوع · Week starting</dt><dd><bdi dir="ltr">{{ document.week_start|date:"Y-m-d" }}</bdi></dd></div>{% endif %}
      </dl>
    </section>
  </div>

  <table>
    <thead><tr><th>البيان · Description</th><th>المبلغ · Amount</th></tr></thead>
    <tbody>
      <tr>
        <th>
          {% if is_invoice %}عمولة المنصة قبل الضريبة<small lang="en">Platform commission, excluding VAT</small>
          {% elif is_refund %}مبلغ مسترد من الضمان<small lang="en">Refund from escrow</small>
          {% else %}مبلغ مودَع في الضمان<small lang="en">Escrow deposit</small>{% endif %}
        </th>
        <td><bdi dir="ltr">{{ document.subtotal|floatformat:"2g" }} {{ document.currency }}</bdi></td>
      </tr>
      {% if is_invoice %}
      <tr>
        <th>ضريبة القيمة المضافة <bdi dir="ltr">{{ vat_percent }}</bdi><small lang="en">VAT {{ vat_percent }}</small></th>
        <td><bdi dir="ltr">{{ document.vat_amount|floatformat:"2g" }} {{ document.currency }}</bdi></td>
      </tr>
      {% elif document.gateway_fee %}
      <tr>
        <th>رسوم الدفع<small lang="en">Payment fee</small></th>
        <td><bdi dir="ltr">{{ document.gateway_fee|floatformat:"2g" }} {{ document.currency }}</bdi></td>
      </tr>
      {% endif %}
      <tr class="total">
        <th>{% if is_invoice %}الإجمالي شامل الضريبة<small lang="en">Total, including VAT</small>{% else %}الإجمالي<small lang="en">Total</small>{% endif %}</th>
        <td><bdi dir="ltr">{{ document.total|floatformat:"2g" }} {{ document.currency }}</bdi></td>
      </tr>
    </tbody>
  </table>

  <footer class="row">
    <div>
      {% if is_invoice %}
      <p>خُصمت العمولة من أرباحك عند تحرير المبلغ، ولا يلزمك دفع شيء.</p>
      <p><bdi lang="en">The commission was deducted from your earnings. Nothing is due.</bdi></p>
      {% else %}
      <p>هذا الإيصال يثبت حركة المبلغ، وليس فاتورة ضريبية.</p>
      <p><bdi lang="en">This receipt records a transfer of money. It is not a tax invoice.</bdi></p>
      {% endif %}
      <p>المنطقة الزمنية · <bdi lang="en">Time zone: {{ time_zone }}</bdi></p>
      <p><bdi>{{ document.seller.contact_email }}</bdi></p>
    </div>
    {{ qr_svg|safe }}
  </footer>
</body>
</html>
