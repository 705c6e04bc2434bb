import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Card, RowGroup } from '@/components/ui/card';
import { Chip } from '@/components/ui/choices';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard, Form, SubmitButton, useFormField } from '@/components/ui/form';
import { FormChoiceField, FormTextField } from '@/components/ui/form-fields';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { UserText } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { i18n } from '@/i18n';
import { createTextRule } from '@/i18n/validation';
import { navigateBack } from '@/utils/navigation';

const DEFAULT_MAX_REASON_LENGTH = 500;

type DecisionOption<Outcome extends string> = {
  outcome: Outcome;
  icon: IconName;
  title: string;
  /** The consequence, shown again before the decision is sent. */
  description: string;
  requiresReason: boolean;
  reasonSuggestions?: string[];
  /** Further controls, shown while this option is selected. */
  controls?: ReactNode;
  /** The amounts that the option moves, shown below its controls and in the confirmation. */
  preview?: ReactNode;
};

type DecisionFormProps<Outcome extends string> = {
  options: DecisionOption<Outcome>[];
  maxReasonLength?: number;
  reasonHint?: string;
  /** False while another form on the screen asks before leaving. */
  hasDiscardGuard?: boolean;
  onDecide: (decision: { outcome: Outcome; reason: string }) => Promise<unknown>;
};

function createSchema(options: DecisionOption<string>[], maxReasonLength: number) {
  return object({
    outcome: string().required(() => i18n.t('agent.chooseOutcome')),
    reason: string().when('outcome', {
      is: (outcome: string) => options.find((option) => option.outcome === outcome)?.requiresReason,
      then: () => createTextRule({ max: maxReasonLength }),
    }),
  });
}

export function DecisionForm<Outcome extends string>(props: DecisionFormProps<Outcome>) {
  const { options, maxReasonLength = DEFAULT_MAX_REASON_LENGTH, reasonHint, onDecide } = props;
  const { hasDiscardGuard = true } = props;
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const [draft, setDraft] = useState<DecisionOption<Outcome> & { reason: string }>();

  function reviewDecision({ outcome, reason }: { outcome: string; reason: string }) {
    const option = options.find((candidate) => candidate.outcome === outcome);
    setDraft(option && { ...option, reason: option.requiresReason ? reason.trim() : '' });
    confirmation.open();
  }

  async function sendDecision(outcome: Outcome, reason: string) {
    await onDecide({ outcome, reason });
    showSuccessToast(t('agent.decided'));
    navigateBack();
  }

  return (
    <Form
      initialValues={{ outcome: '', reason: '' }}
      validationSchema={createSchema(options, maxReasonLength)}
      onSubmit={reviewDecision}
    >
      {hasDiscardGuard && <DiscardGuard hasUnsentDraft={Boolean(draft) && !confirmation.isOpen} />}
      <DecisionFields {...{ options, maxReasonLength, reasonHint }} />
      <SubmitButton label={t('agent.submitDecision')} />
      {draft && (
        <ConfirmSheet
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
          title={t('agent.confirmTitle')}
          message={t('agent.finalNotice')}
          confirmLabel={t('agent.confirmTitle')}
          onConfirm={() => sendDecision(draft.outcome, draft.reason)}
        >
          <RowGroup>
            <ListRow icon={draft.icon} title={draft.title} subtitle={draft.description} />
          </RowGroup>
          {draft.preview}
          {draft.reason ? (
            <Card variant="inset">
              <UserText variant="detail">{draft.reason}</UserText>
            </Card>
          ) : null}
        </ConfirmSheet>
      )}
    </Form>
  );
}

type DecisionFieldsProps = Omit<DecisionFormProps<string>, 'onDecide'>;

function DecisionFields({ options, maxReasonLength, reasonHint }: DecisionFieldsProps) {
  const { t } = useTranslation();
  const outcomeField = useFormField<string>('outcome');
  const reasonField = useFormField<string>('reason');
  const selectedOption = options.find(({ outcome }) => outcome === outcomeField.value);

  return (
    <>
      <FormChoiceField
        name="outcome"
        label={t('agent.decision')}
        options={options.map(({ outcome, title, description, icon }) => ({
          value: outcome,
          label: title,
          description,
          icon,
        }))}
      />
      {selectedOption?.controls}
      {selectedOption?.preview}
      {selectedOption?.requiresReason && (
        <>
          <FormTextField
            name="reason"
            kind="textArea"
            label={t('agent.reason')}
            hint={reasonHint ?? t('agent.reasonHint')}
            characterLimit={maxReasonLength}
          />
          <Row wraps>
            {selectedOption.reasonSuggestions?.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                isSelected={suggestion === reasonField.value}
                onPress={() => reasonField.onChange(suggestion)}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
