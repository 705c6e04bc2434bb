import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApprovalForm } from '@/components/agent/approval-form';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-view';
import { describeDestination } from '@/components/wallet/destination';
import { formatIban } from '@/components/wallet/iban-field';
import {
  decidePayoutMethod,
  getPayoutMethodCaseQuery,
  type AgentCase,
} from '@/repositories/agent-repository';
import { isolateLeftToRight } from '@/utils/bidi';

export function PayoutMethodReview({ agentCase }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const query = useQuery(getPayoutMethodCaseQuery(agentCase.id));
  const method = query.data;
  if (!method) return <QueryFallback query={query} />;
  const number = method.kind === 'iban' ? formatIban(method.number) : method.number;

  return (
    <>
      <Section title={t('payoutMethods.review.title')}>
        <RowGroup>
          <ListRow {...describeDestination(method)} subtitle={isolateLeftToRight(number)} />
          <ListRow
            icon="person-outline"
            title={method.holder_name}
            subtitle={t('payoutMethods.holderName')}
          />
          {method.verified_name && (
            <ListRow
              icon="id-card-outline"
              tone="success"
              title={method.verified_name}
              subtitle={t('payoutMethods.review.verifiedName')}
            />
          )}
        </RowGroup>
      </Section>
      {!method.verified_name && (
        <Notice tone="warning" message={t('payoutMethods.review.unverified')} />
      )}
      <ApprovalForm
        approvalDescription={t('payoutMethods.review.approval')}
        rejectionDescription={t('payoutMethods.review.rejection')}
        reasonSuggestions={[
          t('payoutMethods.review.reasons.name'),
          t('payoutMethods.review.reasons.identity'),
        ]}
        onDecide={(decision) => decidePayoutMethod(agentCase.id, decision)}
      />
    </>
  );
}
