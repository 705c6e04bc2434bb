import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { TicketSummary } from '@/repositories/ticket-repository';

const STATUS_TONES: Record<TicketSummary['status'], Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function TicketHeading({ ticket, caption }: { ticket: TicketSummary; caption: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <UserText variant="heading" align="start">
        {ticket.subject}
      </UserText>
      <Row justify="space-between" wraps>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <StatusPill
          label={t(`tickets.statuses.${ticket.status}`)}
          tone={STATUS_TONES[ticket.status]}
        />
      </Row>
    </Column>
  );
}
