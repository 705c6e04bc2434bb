import { useTranslation } from 'react-i18next';

import { ReviewFooter } from '@/components/contracts/review-footer';
import type {
  ContractActionProps,
  MilestoneActionName,
} from '@/components/contracts/use-milestone-actions';
import { Button } from '@/components/ui/button';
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
      <ReviewFooter
        approval={{
          label: t('contracts.actions.approve'),
          onPress: () => actions.startAction('approve', milestoneToReview),
        }}
        objection={{
          label: t('contracts.actions.request_changes'),
          onPress: () => actions.startAction('request_changes', milestoneToReview),
        }}
      />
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
