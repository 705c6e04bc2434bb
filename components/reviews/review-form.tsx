import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { number, object } from 'yup';

import { Stars, StarsField } from '@/components/reviews/stars';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Avatar } from '@/components/ui/person';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { Text, UserText } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate } from '@/i18n/dates';
import { createTextRule } from '@/i18n/validation';
import { submitReview, type ContractReviews } from '@/repositories/review-repository';
import { playSuccessHaptic } from '@/utils/haptics';

const MAX_COMMENT_LENGTH = 1000;
const INITIAL_VALUES = { stars: 0, comment: '' };

const REVIEW_SCHEMA = object({
  stars: number().positive(),
  comment: createTextRule({ isOptional: true, max: MAX_COMMENT_LENGTH }),
});

type ReviewFormProps = { contractId: string; reviews: ContractReviews };

export function ReviewForm({ contractId, reviews }: ReviewFormProps) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const [draft, setDraft] = useState(INITIAL_VALUES);
  const { target, closes_at } = reviews;

  function confirmDraft(values: typeof INITIAL_VALUES) {
    setDraft(values);
    confirmation.open();
  }

  async function sendDraft() {
    await submitReview(contractId, draft);
    // The result replaces the form, and a toast would cover it.
    AccessibilityInfo.announceForAccessibility(t('reviews.sent'));
    playSuccessHaptic();
  }

  return (
    <Form initialValues={INITIAL_VALUES} validationSchema={REVIEW_SCHEMA} onSubmit={confirmDraft}>
      <DiscardGuard hasUnsentDraft={draft !== INITIAL_VALUES} />
      <ScrollBody>
        <Card>
          <Column align="center" gap="xs">
            <Avatar person={target} size="lg" />
            <Text role="heading" variant="heading" align="center">
              {t('reviews.question', { name: target.name })}
            </Text>
            <UserText variant="detail" color="secondary" align="center">
              {reviews.job_title}
            </UserText>
          </Column>
          <StarsField name="stars" />
        </Card>
        <FormTextField
          name="comment"
          kind="textArea"
          isOptional
          label={t('reviews.comment')}
          placeholder={t(`reviews.commentPlaceholders.${reviews.target_role}`)}
          characterLimit={MAX_COMMENT_LENGTH}
        />
        {closes_at && (
          <Notice
            icon="eye-off-outline"
            message={t('reviews.blindNotice', { date: formatDate(closes_at) })}
          />
        )}
      </ScrollBody>
      <Footer>
        <SubmitButton label={t('reviews.submit')} />
      </Footer>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('reviews.confirmTitle')}
        message={t('reviews.confirmBody', { name: target.name })}
        confirmLabel={t('reviews.confirm')}
        onConfirm={sendDraft}
      >
        <Card variant="inset" gap="sm">
          <Stars value={draft.stars} />
          {draft.comment ? (
            <UserText variant="detail" numberOfLines={4}>
              {draft.comment}
            </UserText>
          ) : null}
        </Card>
      </ConfirmSheet>
    </Form>
  );
}
