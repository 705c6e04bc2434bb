import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlockSheet, UnblockSheet, type BlockTarget } from '@/components/moderation/block-sheets';
import { openReport, type ReportSubject } from '@/components/moderation/open-report';
import { OverflowMenu, type MenuItem } from '@/components/ui/overflow-menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOptionalUser } from '@/hooks/use-session';
import { getBlockStateQuery } from '@/repositories/moderation-repository';

type SafetyMenuProps = {
  subject: ReportSubject;
  owner: BlockTarget;
  /** The screen's own items, which come first. */
  items?: readonly MenuItem[];
};

/** An overflow menu that adds Report and Block for everyone but the subject's owner. */
export function SafetyMenu({ subject, owner, items = [] }: SafetyMenuProps) {
  const { t } = useTranslation();
  const viewer = useOptionalUser();
  const isOwn = viewer?.id === owner.id;
  const { data: blockState } = useQuery({
    ...getBlockStateQuery(owner.id),
    enabled: viewer !== null && !isOwn,
  });
  const blockSheet = useDisclosure();
  const unblockSheet = useDisclosure();
  if (isOwn) return <OverflowMenu items={items} />;

  const reportItem: MenuItem = {
    title: t(`moderation.report.titles.${subject.kind}`),
    icon: 'flag-outline',
    tone: 'warning',
    onPress: () => openReport(subject),
  };
  const blockItem: MenuItem = blockState?.is_blocked
    ? {
        title: t('moderation.unblock.action'),
        icon: 'lock-open-outline',
        onPress: unblockSheet.open,
      }
    : {
        title: t('moderation.block.action'),
        icon: 'ban-outline',
        tone: 'danger',
        onPress: viewer ? blockSheet.open : () => router.push('/sign-in'),
      };

  return (
    <>
      <OverflowMenu items={[...items, reportItem, blockItem]} />
      <BlockSheet
        user={owner}
        hasRunningContract={blockState?.has_running_contract ?? false}
        isOpen={blockSheet.isOpen}
        onClose={blockSheet.close}
      />
      <UnblockSheet user={owner} isOpen={unblockSheet.isOpen} onClose={unblockSheet.close} />
    </>
  );
}
