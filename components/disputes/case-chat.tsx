import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { ContractEventPill } from '@/components/chat/contract-event';
import { AttachmentList } from '@/components/files/attachment-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Avatar } from '@/components/ui/person';
import { QueryFallback } from '@/components/ui/query-view';
import { Text, UserText } from '@/components/ui/text';
import { formatDateTime } from '@/i18n/dates';
import { getCaseChatQuery, type CaseFile } from '@/repositories/dispute-repository';

/** The parties' chat, oldest first. It always holds the contract's events, so it is never empty. */
export function CaseChat({ caseId, caseFile }: { caseId: string; caseFile: CaseFile }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getCaseChatQuery(caseId));
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Card gap="lg">
      {query.error && <Notice tone="danger" message={describeError(query.error)} />}
      {query.hasNextPage && (
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          label={t('disputes.case.olderMessages')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {[...query.data].reverse().map((message) => (
        <ChatMessage key={message.id} message={message} caseFile={caseFile} />
      ))}
    </Card>
  );
}

function ChatMessage(props: { message: Schemas['CaseChatMessage']; caseFile: CaseFile }) {
  const { event, sender_id, text, attachment, created_at } = props.message;
  const { employer, freelancer } = props.caseFile;
  if (event) return <ContractEventPill event={event} />;

  const sender = sender_id === employer.id ? employer : freelancer;
  return (
    <Row align="flex-start">
      <Avatar person={sender} size="xs" />
      <Column grows gap="xs">
        <Row wraps justify="space-between">
          <Text variant="detail" weight="semibold">
            {sender.name}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(created_at)}
          </Text>
        </Row>
        {text ? (
          <UserText variant="detail" selectable>
            {text}
          </UserText>
        ) : null}
        {attachment && <AttachmentList attachments={[attachment]} />}
      </Column>
    </Row>
  );
}
