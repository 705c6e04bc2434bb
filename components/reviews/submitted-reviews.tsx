import { useTranslation } from 'react-i18next';

import { ReviewCard } from '@/components/reviews/review-card';
import { Section } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { formatDate } from '@/i18n/dates';
import type { ContractReviews } from '@/repositories/review-repository';

export function SubmittedReviews({ reviews }: { reviews: ContractReviews }) {
  const { t } = useTranslation();
  const { written, received, closes_at, target } = reviews;
  return (
    <>
      {received && (
        <Section title={t('reviews.received', { name: target.name })}>
          <ReviewCard review={received} />
        </Section>
      )}
      {written && (
        <Section title={t('reviews.written')}>
          <ReviewCard review={written} />
          {written.is_removed && <Notice tone="danger" message={t('reviews.removed')} />}
          {written.is_hidden && closes_at && (
            <Notice
              icon="eye-off-outline"
              title={t('reviews.hiddenTitle')}
              message={t('reviews.hiddenBody', { name: target.name, date: formatDate(closes_at) })}
            />
          )}
        </Section>
      )}
    </>
  );
}
