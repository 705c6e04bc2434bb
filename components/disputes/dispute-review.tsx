import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CaseChat } from '@/components/disputes/case-chat';
import { CaseContract } from '@/components/disputes/case-contract';
import { DisputeSummary } from '@/components/disputes/dispute-summary';
import { DisputeTimeline } from '@/components/disputes/dispute-timeline';
import { RulingForm } from '@/components/disputes/ruling-form';
import { MAX_MESSAGE_LENGTH } from '@/components/disputes/statement-fields';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/choices';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { SummaryRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-view';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime } from '@/i18n/dates';
import { createTextRule } from '@/i18n/validation';
import type { AgentCase } from '@/repositories/agent-repository';
import { getCaseFileQuery, sendAgentMessage } from '@/repositories/dispute-repository';

const TABS = ['statements', 'work', 'chat'] as const;
const MESSAGE_SCHEMA = object({ text: createTextRule({ max: MAX_MESSAGE_LENGTH }) });

export function DisputeReview({ agentCase: { id: caseId } }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('statements');
  const query = useQuery(getCaseFileQuery(caseId));
  const refresh = useAction(() => query.refetch({ throwOnError: true }));
  const composer = useDisclosure();
  const caseFile = query.data;
  if (!caseFile) return <QueryFallback query={query} />;

  return (
    <>
      <DisputeSummary dispute={caseFile}>
        <SummaryRow label={t('disputes.roles.employer')}>{caseFile.employer.name}</SummaryRow>
        <SummaryRow label={t('disputes.roles.freelancer')}>{caseFile.freelancer.name}</SummaryRow>
      </DisputeSummary>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`disputes.case.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'statements' && (
        <>
          <DisputeTimeline dispute={caseFile} />
          <Button
            isCompact
            requiresNetwork
            variant="plain"
            icon="refresh"
            label={t('disputes.case.refresh')}
            isLoading={refresh.isPending}
            onPress={refresh.mutate}
          />
        </>
      )}
      {tab === 'work' && <CaseContract caseFile={caseFile} />}
      {tab === 'chat' && <CaseChat caseId={caseId} caseFile={caseFile} />}
      {composer.isOpen ? (
        <AgentMessageForm caseId={caseId} onSent={query.refetch} onClose={composer.close} />
      ) : (
        <Button
          variant="secondary"
          icon="chatbubbles-outline"
          label={t('disputes.case.writeMessage')}
          onPress={composer.open}
        />
      )}
      {caseFile.allowed_actions.includes('rule') ? (
        <RulingForm
          caseId={caseId}
          caseFile={caseFile}
          hasDiscardGuard={!composer.isOpen}
          onOutdated={query.refetch}
        />
      ) : (
        <Notice
          tone="warning"
          message={t('disputes.case.replyPending', { time: formatDateTime(caseFile.reply_due_at) })}
        />
      )}
    </>
  );
}

type AgentMessageFormProps = {
  caseId: string;
  onSent: () => Promise<unknown>;
  onClose: () => void;
};

function AgentMessageForm({ caseId, onSent, onClose }: AgentMessageFormProps) {
  const { t } = useTranslation();

  async function sendMessage(values: { text: string }) {
    await sendAgentMessage(caseId, values);
    await onSent();
    showSuccessToast(t('disputes.case.messageSent'));
    onClose();
  }

  return (
    <Form initialValues={{ text: '' }} validationSchema={MESSAGE_SCHEMA} onSubmit={sendMessage}>
      {/* It replaces the ruling's guard, so that leaving asks once. */}
      <DiscardGuard hasUnsentDraft />
      <FormTextField
        name="text"
        kind="textArea"
        autoFocus
        label={t('disputes.case.message')}
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      <SubmitButton variant="secondary" label={t('disputes.case.sendMessage')} />
      <Button variant="plain" isCompact label={t('common.actions.cancel')} onPress={onClose} />
    </Form>
  );
}
