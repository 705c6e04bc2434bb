import type { legal as arabic } from '@/i18n/ar/legal';
import type { EnglishStrings } from '@/i18n/types';

export const legal: EnglishStrings<typeof arabic> = {
  title: 'Terms and policies',
  pages: {
    terms: 'Terms of Use',
    privacy: 'Privacy Policy',
    fees: 'Fees and refunds',
    operator: 'Operator details',
  },
  version: 'Version {{version}}',
  acceptances: 'What you accepted',
  update: {
    title: 'We updated our terms',
    message: "There is a new version of Mithaq's terms and policies. Please read and accept it.",
    read: 'Read the terms and policies',
    accept: 'Accept the new terms',
    later: 'Later',
    accepted: 'Your acceptance is recorded',
  },
  errors: {
    terms_version_outdated: 'There is a newer version of the terms. Read it, then accept again.',
  },
};
