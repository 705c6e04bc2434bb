import type { files as arabic } from '@/i18n/ar/files';
import type { EnglishStrings } from '@/i18n/types';

export const files: EnglishStrings<typeof arabic> = {
  addFile: 'Attach a file',
  addImage: 'Add a photo',
  sources: { photos: 'From photos', camera: 'Take a photo', documents: 'From files' },
  open: 'Open {{name}}',
  imagePosition: 'Image {{number}} of {{total}}',
  share: 'Save or share',
  uploading: 'Uploading, {{percent}}%',
  sizeHint: 'Up to {{limit}} MB per file.',
  skippedFiles: 'The file limit is {{limit}}, so the rest were not attached.',
  unfinishedUploads: 'Wait for the upload to finish, or remove the file that failed.',
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'We use the camera only for the photo you attach. Allow it in settings, or choose a photo saved on your phone.',
  },
  errors: {
    empty_file: 'This file is empty. Choose another one.',
    file_too_large: 'This file is larger than {{limit_mb}} MB.',
    image_too_large: 'This image is over {{limit_megapixels}} megapixels. Resize it and try again.',
    invalid_image: 'This image is damaged or incomplete. Choose another one.',
    unknown_file: 'An attachment is no longer available. Remove it and attach it again.',
  },
};
