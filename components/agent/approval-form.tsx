import { useTranslation } from 'react-i18next';

import { DecisionForm } from '@/components/agent/decision-form';
import type { ApprovalDecision } from '@/repositories/agent-repository';

type ApprovalFormProps = {
  approvalDescription: string;
  rejectionDescription: string;
  reasonSuggestions: string[];
  onDecide: (decision: ApprovalDecision) => Promise<unknown>;
};

export function ApprovalForm(props: ApprovalFormProps) {
  const { t } = useTranslation();
  return (
    <DecisionForm
      options={[
        {
          outcome: 'approved',
          icon: 'checkmark',
          title: t('agent.outcomes.approved'),
          description: props.approvalDescription,
          requiresReason: false,
        },
        {
          outcome: 'rejected',
          icon: 'close',
          title: t('agent.outcomes.rejected'),
          description: props.rejectionDescription,
          requiresReason: true,
          reasonSuggestions: props.reasonSuggestions,
        },
      ]}
      onDecide={props.onDecide}
    />
  );
}
