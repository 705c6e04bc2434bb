import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/layout';
import { Footer } from '@/components/ui/screen';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { deletePortfolioItem, movePortfolioItemToFront } from '@/repositories/profile-repository';
import { navigateBack } from '@/utils/navigation';

export function PortfolioOwnerFooter({ itemId, isFirst }: { itemId: string; isFirst: boolean }) {
  const { t } = useTranslation();
  const deletionSheet = useDisclosure();
  const move = useAction(async () => {
    await movePortfolioItemToFront(itemId);
    showSuccessToast(t('profiles.portfolio.movedToFront'));
    navigateBack();
  });

  async function deleteItem() {
    await deletePortfolioItem(itemId);
    showSuccessToast(t('profiles.portfolio.deleted'));
    navigateBack();
  }

  return (
    <Footer>
      {!isFirst && (
        <Button
          label={t('profiles.portfolio.moveToFront')}
          icon="arrow-up"
          variant="secondary"
          isCompact
          requiresNetwork
          isLoading={move.isPending}
          onPress={move.mutate}
        />
      )}
      <Row wraps>
        <Button
          label={t('common.actions.edit')}
          grows
          onPress={() => router.push(`/profile/portfolio/${itemId}`)}
        />
        <Button
          label={t('profiles.portfolio.delete')}
          variant="danger"
          grows
          onPress={deletionSheet.open}
        />
      </Row>
      <ConfirmSheet
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
        title={t('profiles.portfolio.deleteTitle')}
        message={t('profiles.portfolio.deleteBody')}
        confirmLabel={t('profiles.portfolio.confirmDelete')}
        isDestructive
        onConfirm={deleteItem}
      />
    </Footer>
  );
}
