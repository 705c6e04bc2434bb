import type { Locale } from '@/constants/locales';

/** Skills to offer in the job form, by category slug. */
export const SKILL_SUGGESTIONS: Record<string, Record<Locale, string[]>> = {
  programming: {
    ar: [
      'تطبيقات جوال',
      'WordPress',
      'React',
      'Flutter',
      'Laravel',
      'Python',
      'سلة',
      'React Native',
    ],
    en: [
      'Mobile apps',
      'WordPress',
      'React',
      'Flutter',
      'Laravel',
      'Python',
      'Salla',
      'React Native',
    ],
  },
  design: {
    ar: ['تصميم شعارات', 'هوية بصرية', 'تصميم واجهات', 'Figma', 'Illustrator', 'Photoshop'],
    en: ['Logo design', 'Branding', 'UI design', 'Figma', 'Illustrator', 'Photoshop'],
  },
  marketing: {
    ar: ['إدارة حسابات', 'إعلانات ممولة', 'خطة محتوى', 'SEO', 'سناب شات', 'تيك توك'],
    en: ['Social media', 'Paid ads', 'Content planning', 'SEO', 'Snapchat', 'TikTok'],
  },
  writing: {
    ar: ['كتابة محتوى', 'كتابة إعلانية', 'ترجمة', 'ترجمة قانونية', 'تدقيق لغوي', 'تحرير'],
    en: ['Content writing', 'Copywriting', 'Translation', 'Legal translation', 'Proofreading'],
  },
  media: {
    ar: ['مونتاج', 'موشن جرافيك', 'تعليق صوتي', 'هندسة صوت', 'تصوير منتجات', 'After Effects'],
    en: ['Video editing', 'Motion graphics', 'Voice-over', 'Audio mixing', 'After Effects'],
  },
  consulting: {
    ar: ['دراسات جدوى', 'محاسبة', 'موارد بشرية', 'مساعدة افتراضية', 'تحليل مالي', 'Excel'],
    en: ['Feasibility studies', 'Accounting', 'HR', 'Virtual assistance', 'Excel'],
  },
  education: {
    ar: ['دروس خصوصية', 'تصميم تعليمي', 'رياضيات', 'لغة إنجليزية', 'اختبار القدرات'],
    en: ['Tutoring', 'Instructional design', 'Mathematics', 'English', 'Test preparation'],
  },
};
