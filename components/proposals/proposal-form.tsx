import { useTranslation } from 'react-i18next';

import { describeBudget } from '@/components/proposals/descriptions';
import { EarningsPreview } from '@/components/proposals/earnings-preview';
import { JobHeading } from '@/components/proposals/job-heading';
import { MilestonesField } from '@/components/proposals/milestones-field';
import {
  createProposalTerms,
  createProposalValues,
  MAX_COVER_LETTER_LENGTH,
  PROPOSAL_SCHEMAS,
} from '@/components/proposals/proposal-values';
import { Card } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field-frame';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import type { Proposal, ProposalJob, ProposalTerms } from '@/repositories/proposal-repository';

type ProposalFormProps = {
  job: ProposalJob;
  /** The proposal being edited. */
  proposal?: Proposal;
  defaultHourlyRate?: string | null;
  onSubmit: (terms: ProposalTerms) => Promise<void>;
};

export function ProposalForm({ job, proposal, defaultHourlyRate, onSubmit }: ProposalFormProps) {
  const { t } = useTranslation();
  // At large text the earnings would make the footer cover half of the form.
  const hasLargeText = useHasLargeText();
  const earnings = <EarningsPreview job={job} proposalId={proposal?.id} />;
  return (
    <Form
      initialValues={createProposalValues(proposal, defaultHourlyRate)}
      validationSchema={PROPOSAL_SCHEMAS[job.budget_type]}
      onSubmit={(values) => onSubmit(createProposalTerms(values))}
    >
      <ScrollBody>
        <JobHeading title={job.title} caption={describeBudget(job)} />
        {job.budget_type === 'fixed' ? (
          <MilestonesField currency={job.currency} />
        ) : (
          <HourlyFields currency={job.currency} />
        )}
        <FormTextField
          name="cover_letter"
          kind="textArea"
          label={t('proposals.form.coverLetter')}
          placeholder={t('proposals.form.coverLetterPlaceholder')}
          characterLimit={MAX_COVER_LETTER_LENGTH}
        />
        {hasLargeText && <Card>{earnings}</Card>}
      </ScrollBody>
      <Footer>
        {!hasLargeText && earnings}
        <SubmitButton label={t(proposal ? 'proposals.form.save' : 'proposals.form.submit')} />
      </Footer>
      <DiscardGuard />
    </Form>
  );
}

function HourlyFields({ currency }: { currency: Currency }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <FieldRow>
        <FormTextField
          name="hourly_rate"
          kind="amount"
          label={t('proposals.terms.hourlyRate')}
          suffix={getCurrencySymbol(currency)}
        />
        <FormTextField
          name="weekly_limit_hours"
          kind="integer"
          label={t('proposals.terms.weeklyLimit')}
          suffix={t('proposals.terms.hoursUnit')}
        />
      </FieldRow>
      <Notice tone="success" message={t('proposals.form.hourlyHint')} />
    </Column>
  );
}
