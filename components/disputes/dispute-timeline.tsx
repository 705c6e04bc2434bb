import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AttachmentList } from '@/components/files/attachment-list';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Avatar } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { AVATAR_SIZES, RADIUS, SIZES, SPACING, type Tone } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/use-theme';
import { formatDateTime } from '@/i18n/dates';
import type { Dispute } from '@/repositories/dispute-repository';

export function DisputeTimeline({ dispute }: { dispute: Dispute }) {
  return (
    <Card gap="none">
      {dispute.messages.map((message) => (
        <MessageItem key={message.id} message={message} dispute={dispute} />
      ))}
      <StatusItem dispute={dispute} />
    </Card>
  );
}

function MessageItem(props: { message: Schemas['DisputeMessage']; dispute: Dispute }) {
  const { author_role, text, files, created_at } = props.message;
  const { t } = useTranslation();
  const party = author_role === 'agent' ? null : props.dispute[author_role];
  return (
    <TimelineItem
      marker={
        party ? <Avatar person={party} size="sm" /> : <Marker icon="headset" tone="primary" />
      }
      title={party?.name ?? t('disputes.supportTeam')}
      caption={`${t(`disputes.roles.${author_role}`)} · ${formatDateTime(created_at)}`}
    >
      <UserText variant="detail" selectable>
        {text}
      </UserText>
      {files.length > 0 && <AttachmentList attachments={files} />}
    </TimelineItem>
  );
}

function StatusItem({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  if (dispute.resolved_at) {
    return (
      <TimelineItem
        isLast
        marker={<Marker icon="checkmark" tone="success" />}
        title={t('disputes.timeline.resolved')}
        caption={formatDateTime(dispute.resolved_at)}
      />
    );
  }
  if (dispute.status === 'open') {
    const { employer, freelancer, respondent_id, reply_due_at } = dispute;
    const { name } = respondent_id === employer.id ? employer : freelancer;
    return (
      <TimelineItem
        isLast
        marker={<Marker icon="time-outline" tone="warning" />}
        title={t('disputes.timeline.awaitingReply', { name })}
        caption={t('disputes.timeline.deadline', { time: formatDateTime(reply_due_at) })}
      />
    );
  }
  return (
    <TimelineItem
      isLast
      marker={<Marker icon="shield-half-outline" tone="primary" />}
      title={t('disputes.timeline.awaitingRuling')}
      caption={t(dispute.replied_at ? 'disputes.timeline.replied' : 'disputes.timeline.expired')}
    />
  );
}

function Marker({ icon, tone }: { icon: IconName; tone: Tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.marker, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

type TimelineItemProps = PropsWithChildren<{
  marker: ReactNode;
  title: string;
  caption: string;
  isLast?: boolean;
}>;

function TimelineItem({ marker, title, caption, isLast, children }: TimelineItemProps) {
  const styles = useStyles();
  return (
    <Row align="stretch" gap="md">
      <Column align="center">
        {marker}
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column grows gap="sm" style={!isLast && styles.spacedItem}>
        <Column accessible>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    marker: {
      width: AVATAR_SIZES.sm,
      height: AVATAR_SIZES.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    line: {
      flex: 1,
      width: SIZES.selectedBorder,
      marginVertical: SPACING.xs,
      backgroundColor: colors.divider,
    },
    spacedItem: { paddingBottom: SPACING.lg },
  }),
);
