export const withdrawals = {
  amount: 'المبلغ',
  limits: 'أقل مبلغ {{minimum}} · عمليات السحب المتبقية اليوم: {{remaining}}',
  withdrawAll: 'سحب الكل',
  destination: 'التحويل إلى',
  manageMethods: 'إدارة',
  confirmTitle: 'تأكيد السحب',
  confirmBody: 'يُخصم المبلغ من رصيدك الآن ولا يمكن إلغاء الطلب. إن تعذّر التحويل عاد إليك كاملًا.',
  confirm: 'تأكيد وسحب',
  devicePrompt: 'أكّد سحب {{amount}}',
  requested: 'استلمنا طلب السحب',
  blockersTitle: 'قبل أن تسحب',
  blockers: {
    identity_unverified: {
      title: 'وثّق هويتك',
      body: 'خطوة لمرة واحدة تضمن أن أرباحك تصلك أنت.',
    },
    identity_under_review: {
      title: 'هويتك قيد المراجعة',
      body: 'سننبّهك فور صدور القرار.',
    },
    no_payout_method: {
      title: 'أضف وسيلة سحب',
      body: 'حساب بنكي أو محفظة إلكترونية باسمك تقبل هذه العملة.',
    },
    payout_method_under_review: {
      title: 'وسيلة السحب قيد المراجعة',
      body: 'سننبّهك فور التحقق من اسم صاحبها.',
    },
    daily_limit: {
      title: 'بلغت حد السحب اليومي',
      body: 'يمكنك السحب من جديد بعد منتصف الليل بتوقيت الرياض.',
    },
    low_balance: { title: 'رصيدك المتاح لا يكفي بعد', body: 'أقل مبلغ يمكن سحبه {{minimum}}.' },
  },
  progressTitle: 'متابعة السحب',
  statuses: {
    requested: 'بانتظار التحويل',
    processing: 'قيد التحويل',
    paid: 'تم التحويل',
    failed: 'تعذّر التحويل',
  },
  steps: {
    title: 'مراحل التحويل',
    requested: 'استلمنا طلبك',
    processing: 'بدأ التحويل',
    paid: 'وصول المبلغ',
  },
  processingNotice: 'سنرسل إليك إشعارًا فور اكتمال التحويل.',
  returned: 'عاد المبلغ كاملًا إلى رصيدك المتاح',
  failureReasons: {
    account_unavailable: 'الحساب مغلق أو لا يستقبل التحويلات.',
    name_mismatch: 'اسم صاحب الحساب لا يطابق المسجّل لدى البنك.',
    limit_exceeded: 'المبلغ يتجاوز الحد الذي يقبله الحساب.',
    transfer_refused: 'رفضت الجهة المستلمة التحويل.',
  },
  reference: 'رقم المرجع',
  backToWallet: 'العودة إلى المحفظة',
};
