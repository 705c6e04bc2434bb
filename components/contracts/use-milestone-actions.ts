import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineGuard } from '@/components/contracts/use-offline-guard';
import type { MenuItem } from '@/components/ui/overflow-menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Contract, Milestone } from '@/repositories/contract-repository';

/** An action with a `pathname` opens that form. Any other opens its sheet in MilestoneSheets. */
const MILESTONE_ACTIONS = [
  { name: 'approve', icon: 'checkmark-circle-outline', tone: 'success' },
  {
    name: 'request_changes',
    icon: 'create-outline',
    tone: 'primary',
    pathname: '/contracts/[id]/request-changes',
  },
  {
    name: 'submit',
    icon: 'cloud-upload-outline',
    tone: 'primary',
    pathname: '/contracts/[id]/submit',
  },
  { name: 'fund', icon: 'shield-checkmark-outline', tone: 'primary' },
  {
    name: 'move_due_date',
    icon: 'calendar-outline',
    tone: 'primary',
    pathname: '/contracts/[id]/propose-due-date',
  },
  {
    name: 'request_cancellation',
    icon: 'close-circle-outline',
    tone: 'danger',
    pathname: '/contracts/[id]/request-cancellation',
  },
  { name: 'refund', icon: 'arrow-undo-outline', tone: 'danger' },
  { name: 'drop', icon: 'trash-outline', tone: 'danger' },
  {
    name: 'dispute',
    icon: 'shield-half-outline',
    tone: 'danger',
    pathname: '/contracts/[id]/dispute-milestone',
  },
] as const;

export type MilestoneActionName = (typeof MILESTONE_ACTIONS)[number]['name'];
export type MilestoneSelection = { name: MilestoneActionName; milestone: Milestone };
export type ContractActionProps = {
  contract: Contract;
  actions: ReturnType<typeof useMilestoneActions>;
};

export function useMilestoneActions(contractId: string) {
  const { t } = useTranslation();
  const disableIfOffline = useOfflineGuard();
  const { isOpen, open, close } = useDisclosure();
  // The selection outlives `isOpen`, so that a closing sheet keeps its content.
  const [selection, setSelection] = useState<MilestoneSelection | null>(null);

  function startAction(name: MilestoneActionName, milestone: Milestone) {
    const action = MILESTONE_ACTIONS.find((candidate) => candidate.name === name);
    if (action && 'pathname' in action) {
      const params = { id: contractId, milestoneId: milestone.id };
      router.push({ pathname: action.pathname, params });
    } else {
      setSelection({ name, milestone });
      open();
    }
  }

  function getMenuItems(milestone: Milestone, subtitle?: string): MenuItem[] {
    return MILESTONE_ACTIONS.filter(({ name }) => milestone.allowed_actions.includes(name)).map(
      ({ name, icon, tone }) =>
        disableIfOffline({
          title: t(`contracts.actions.${name}`),
          subtitle,
          icon,
          tone,
          onPress: () => startAction(name, milestone),
        }),
    );
  }

  const sheet = selection && { ...selection, isOpen, onClose: close };
  return { startAction, getMenuItems, sheet };
}
