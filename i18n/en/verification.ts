import type { verification as arabic } from '@/i18n/ar/verification';
import type { EnglishStrings } from '@/i18n/types';

export const verification: EnglishStrings<typeof arabic> = {
  title: 'Identity verification',
  statuses: {
    none: 'Not verified',
    pending: 'In review',
    verified: 'Verified',
    rejected: 'Rejected',
  },
  introTitle: 'Verify your identity',
  intro: 'Verification puts a badge on your profile and lets you withdraw your earnings.',
  privacy: 'The images are encrypted, seen only by the reviewer, and erased after the decision.',
  documentType: 'Document type',
  documentTypes: {
    national_id: 'National ID',
    residence_permit: 'Resident ID',
    passport: 'Passport',
  },
  legalName: 'Name as on the document',
  sides: { front: 'Side with your photo', back: 'Back side' },
  addImage: 'Add a sharp photo that shows all four corners',
  replaceImage: 'Tap to change the photo',
  imageRequired: 'Add a photo of this side.',
  submit: 'Send for review',
  submitted: 'Your document is sent for review',
  rejectedTitle: 'We could not verify your identity',
  pendingTitle: 'Your document is in review',
  pendingBody: 'We will notify you as soon as there is a decision.',
  verifiedTitle: 'Your identity is verified',
  verifiedBody: "The badge shows on your profile, and we have erased your document's images.",
  review: {
    title: 'Document',
    sides: { front: 'Enlarge the front', back: 'Enlarge the back' },
    approval: 'The user gets the badge, and the images are erased.',
    rejection: 'The user sees the reason and can resubmit. The images are erased.',
    reasons: {
      unreadable: 'The photo is unreadable',
      expired: 'The document has expired',
      name: 'The name does not match the document',
    },
  },
  errors: { identity_image_missing: 'One side of the document is missing. Add it and resend.' },
};
