export const legal = {
  title: 'الشروط والسياسات',
  pages: {
    terms: 'شروط الاستخدام',
    privacy: 'سياسة الخصوصية',
    fees: 'الرسوم والاسترداد',
    operator: 'بيانات المشغّل',
  },
  version: 'الإصدار {{version}}',
  acceptances: 'ما وافقت عليه',
  update: {
    title: 'حدّثنا الشروط',
    message: 'صدر إصدار جديد من شروط ميثاق وسياساته. اطّلع عليه، ثم أكّد موافقتك.',
    accept: 'أوافق على الشروط الجديدة',
    later: 'لاحقًا',
    accepted: 'سجّلنا موافقتك',
  },
  errors: {
    terms_version_outdated: 'صدر إصدار أحدث من الشروط. اطّلع عليه ثم وافق من جديد.',
  },
};
