import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { AttachmentList } from '@/components/files/attachment-list';
import { TicketHeading } from '@/components/tickets/ticket-heading';
import { Card, RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/i18n/dates';
import type { TicketMessage } from '@/repositories/ticket-repository';

type TicketThreadProps = { ticket: Schemas['Ticket' | 'TicketCase']; userName: string };

export function TicketThread({ ticket, userName }: TicketThreadProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TicketHeading
          ticket={ticket}
          caption={t('tickets.openedOn', { date: formatDate(ticket.created_at) })}
        />
      </Card>
      <RowGroup>
        {ticket.messages.map((message) => (
          <Message key={message.id} message={message} userName={userName} />
        ))}
      </RowGroup>
    </>
  );
}

function Message({ message, userName }: { message: TicketMessage; userName: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.message}>
      <Row gap="md">
        {message.is_from_agent ? (
          <IconTile name="headset-outline" />
        ) : (
          <IconTile name="person-outline" tone="neutral" />
        )}
        <Column grows>
          <Text weight="semibold" color={message.is_from_agent ? 'primary' : 'text'}>
            {message.is_from_agent ? t('tickets.support') : userName}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(message.created_at)}
          </Text>
        </Column>
      </Row>
      <UserText selectable>{message.body}</UserText>
      <AttachmentList attachments={message.attachments} />
    </Column>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: SPACING.lg } });
