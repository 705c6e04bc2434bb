import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ContractActionProps } from '@/components/contracts/use-milestone-actions';
import { useOfflineGuard } from '@/components/contracts/use-offline-guard';
import { InviteSheet } from '@/components/proposals/invite-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { OverflowMenu, type MenuItem } from '@/components/ui/overflow-menu';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { endContract } from '@/repositories/contract-repository';

type ContractMenuProps = ContractActionProps & { hourlyItems: MenuItem[] };

/** The header's menu: the current milestone's actions, then those of the whole contract. */
export function ContractMenu({ contract, actions, hourlyItems }: ContractMenuProps) {
  const { t } = useTranslation();
  const disableIfOffline = useOfflineGuard();
  const endSheet = useDisclosure();
  const inviteSheet = useDisclosure();
  const { id, currency, totals, allowed_actions: allowedActions } = contract;
  const milestone = contract.milestones.find(
    (item) => item.id === contract.next_step?.milestone_id,
  );

  const items: MenuItem[] = milestone ? actions.getMenuItems(milestone, milestone.title) : [];
  items.push(...hourlyItems);
  if (allowedActions.includes('add_milestone')) {
    items.push(
      disableIfOffline({
        title: t('contracts.actions.add_milestone'),
        icon: 'add-circle-outline',
        onPress: () => router.push(`/contracts/${id}/propose-milestone`),
      }),
    );
  }
  if (allowedActions.includes('end')) {
    items.push(
      disableIfOffline({
        title: t('contracts.actions.end'),
        icon: 'stop-circle-outline',
        tone: 'danger',
        onPress: endSheet.open,
      }),
    );
  }
  if (contract.role === 'employer' && contract.status === 'completed') {
    items.push(
      disableIfOffline({
        title: t('contracts.actions.rehire'),
        icon: 'person-add-outline',
        onPress: inviteSheet.open,
      }),
    );
  }
  items.push({
    title: t('contracts.actions.viewJob'),
    icon: 'document-text-outline',
    tone: 'neutral',
    onPress: () => router.push(`/jobs/${contract.job_id}`),
  });

  async function confirmEnd() {
    await endContract(id);
    showSuccessToast(t('contracts.end.success'));
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: () => <OverflowMenu items={items} /> }} />
      <InviteSheet
        isOpen={inviteSheet.isOpen}
        onClose={inviteSheet.close}
        freelancer={contract.freelancer}
      />
      <ConfirmSheet
        isOpen={endSheet.isOpen}
        onClose={endSheet.close}
        title={t('contracts.end.title')}
        message={t('contracts.end.message')}
        confirmLabel={t('contracts.actions.end')}
        cancelLabel={t('contracts.actions.goBack')}
        isDestructive
        onConfirm={confirmEnd}
      >
        <SummaryRow label={t('contracts.totals.paid')}>
          <Money amount={totals.paid} currency={currency} />
        </SummaryRow>
        <SummaryRow label={t('contracts.end.droppedAmount')}>
          <Money amount={totals.remaining} currency={currency} />
        </SummaryRow>
      </ConfirmSheet>
    </>
  );
}
