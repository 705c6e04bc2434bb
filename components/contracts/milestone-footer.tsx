import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ContractActionProps,
  MilestoneActionName,
} from '@/components/contracts/use-milestone-actions';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Footer } from '@/components/ui/screen';

export function MilestoneFooter({ contract, actions }: ContractActionProps) {
  const { t } = useTranslation();

  function findMilestone(name: MilestoneActionName) {
    const candidates = contract.milestones.filter((item) => item.allowed_actions.includes(name));
    return candidates.find(({ id }) => id === contract.next_step?.milestone_id) ?? candidates[0];
  }

  const milestoneToReview = findMilestone('approve');
  if (milestoneToReview) {
    return (
      <Footer>
        <Row align="flex-start">
          <Button
            grows
            requiresNetwork
            label={t('contracts.actions.approve')}
            onPress={() => actions.startAction('approve', milestoneToReview)}
          />
          <View style={styles.secondaryAction}>
            <Button
              requiresNetwork
              variant="secondary"
              label={t('contracts.actions.request_changes')}
              onPress={() => actions.startAction('request_changes', milestoneToReview)}
            />
          </View>
        </Row>
      </Footer>
    );
  }

  const milestoneToSubmit = findMilestone('submit');
  if (milestoneToSubmit) {
    return (
      <Footer>
        <Button
          requiresNetwork
          label={t('contracts.actions.submit')}
          onPress={() => actions.startAction('submit', milestoneToSubmit)}
        />
      </Footer>
    );
  }

  const milestoneToFund = findMilestone('fund');
  if (!milestoneToFund) return null;
  return (
    <Footer>
      <Button
        requiresNetwork
        variant={contract.next_step?.kind === 'fund_milestone' ? 'primary' : 'secondary'}
        label={t('contracts.actions.fundNext')}
        onPress={() => actions.startAction('fund', milestoneToFund)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  // Large text must not squeeze out the main action.
  secondaryAction: { maxWidth: '50%' },
});
