export const files = {
  addFile: 'إرفاق ملف',
  addImage: 'إضافة صورة',
  sources: { photos: 'من الصور', camera: 'التقاط صورة', documents: 'من الملفات' },
  open: 'فتح {{name}}',
  imagePosition: 'الصورة {{number}} من {{total}}',
  share: 'حفظ أو مشاركة',
  uploading: 'جارٍ الرفع، {{percent}}%',
  sizeHint: 'حتى {{limit}} ميجابايت للملف الواحد.',
  skippedFiles: 'الحد الأقصى للملفات {{limit}}، لذلك لم نرفق ما زاد عليه.',
  unfinishedUploads: 'انتظر اكتمال الرفع، أو أزل الملف الذي تعذّر رفعه.',
  cameraDenied: {
    title: 'لا إذن باستخدام الكاميرا',
    message:
      'نستخدم الكاميرا فقط لالتقاط الصورة التي ترفقها. اسمح بها من الإعدادات، أو اختر صورة محفوظة على هاتفك.',
  },
  errors: {
    empty_file: 'هذا الملف فارغ. اختر ملفًا آخر.',
    file_too_large: 'حجم الملف أكبر من {{limit_mb}} ميجابايت.',
    image_too_large: 'دقة الصورة أعلى من {{limit_megapixels}} ميجابكسل. صغّرها ثم أرفقها.',
    invalid_image: 'الصورة تالفة أو غير مكتملة. اختر صورة أخرى.',
    unknown_file: 'أحد المرفقات لم يعد متاحًا. أزله ثم أرفقه من جديد.',
  },
};
