import type { onboarding as arabic } from '@/i18n/ar/onboarding';
import type { EnglishStrings } from '@/i18n/types';

export const onboarding: EnglishStrings<typeof arabic> = {
  tagline: 'Hire the best Arab freelancers.\nYour money is safe until they deliver.',
  language: 'Language',
  start: 'Get started',
  browse: 'Browse jobs first',
  skip: 'Later',
  role: {
    title: 'How will you use Mithaq?',
    subtitle: 'One account does both. Switch from Account at any time.',
    employer: 'I want to hire',
    employerDescription:
      'Post a job for free and compare proposals. Your money stays in escrow until you get the work.',
    freelancer: 'I want to freelance',
    freelancerDescription: 'Send proposals, and start work once your pay is in escrow.',
  },
};
