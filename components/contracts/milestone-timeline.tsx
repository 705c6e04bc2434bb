import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeMilestone } from '@/components/contracts/milestone-status';
import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import { SubmissionDetails, SubmissionHistorySheet } from '@/components/contracts/submissions';
import { TimelineMarker } from '@/components/contracts/timeline-marker';
import type { ContractActionProps } from '@/components/contracts/use-milestone-actions';
import { DisputeLink } from '@/components/disputes/dispute-link';
import { StatusPill } from '@/components/ui/badges';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Milestone } from '@/repositories/contract-repository';

export function MilestoneTimeline({ contract, actions }: ContractActionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('contracts.timeline.title')}>
      <Card gap="none">
        {contract.milestones.map((milestone) => (
          <TimelineItem
            key={milestone.id}
            milestone={milestone}
            contract={contract}
            actions={actions}
          />
        ))}
      </Card>
    </Section>
  );
}

function TimelineItem({
  milestone,
  contract,
  actions,
}: ContractActionProps & { milestone: Milestone }) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const history = useDisclosure();
  const { stage, pill, caption } = describeMilestone(milestone, contract);
  const isLast = milestone === contract.milestones.at(-1);
  const latestSubmission = milestone.submissions.at(-1);

  const menuItems = actions.getMenuItems(milestone);
  if (latestSubmission) {
    menuItems.unshift({
      title: t('contracts.submissions.history'),
      icon: 'documents-outline',
      tone: 'neutral',
      onPress: history.open,
    });
  }

  return (
    <Row align="stretch" gap="md">
      <TimelineMarker stage={stage} isLast={isLast} />
      <Column grows gap="xs" style={!isLast && styles.spacedItem}>
        <MilestoneTerms
          milestone={milestone}
          currency={contract.currency}
          isMuted={stage === 'closed'}
        />
        {pill && <StatusPill {...pill} />}
        {stage === 'current' && latestSubmission && (
          <SubmissionDetails submission={latestSubmission} />
        )}
        <Row align="flex-start">
          <Column grows>
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          </Column>
          {menuItems.length > 0 && (
            <Touchable
              aria-label={t('contracts.timeline.options', { title: milestone.title })}
              onPress={menu.open}
              style={styles.menuButton}
            >
              <Icon name="ellipsis-horizontal" color="secondary" />
            </Touchable>
          )}
        </Row>
        {milestone.dispute_id && <DisputeLink disputeId={milestone.dispute_id} />}
      </Column>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={milestone.title}
        items={menuItems}
      />
      <SubmissionHistorySheet
        isOpen={history.isOpen}
        onClose={history.close}
        submissions={milestone.submissions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  spacedItem: { paddingBottom: SPACING.lg },
  // A full touch target that takes only the icon's space in the row.
  menuButton: { padding: SPACING.md, margin: -SPACING.md },
});
