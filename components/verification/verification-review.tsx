import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApprovalForm } from '@/components/agent/approval-form';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-view';
import { DocumentImage } from '@/components/verification/document-image';
import {
  decideVerification,
  getVerificationCaseQuery,
  type AgentCase,
} from '@/repositories/agent-repository';

export function VerificationReview({ agentCase }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const query = useQuery(getVerificationCaseQuery(agentCase.id));
  const verification = query.data;
  if (!verification) return <QueryFallback query={query} />;

  return (
    <>
      <Section title={t('verification.review.title')}>
        <RowGroup>
          <ListRow
            icon="id-card-outline"
            title={verification.legal_name}
            subtitle={t(`verification.documentTypes.${verification.document_type}`)}
          />
        </RowGroup>
        {verification.images.map((image) => (
          <DocumentImage key={image.side} image={image} />
        ))}
      </Section>
      <ApprovalForm
        approvalDescription={t('verification.review.approval')}
        rejectionDescription={t('verification.review.rejection')}
        reasonSuggestions={[
          t('verification.review.reasons.unreadable'),
          t('verification.review.reasons.expired'),
          t('verification.review.reasons.name'),
        ]}
        onDecide={(decision) => decideVerification(agentCase.id, decision)}
      />
    </>
  );
}
