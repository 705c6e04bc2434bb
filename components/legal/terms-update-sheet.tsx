import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { acceptTerms, getTermsStatusQuery } from '@/repositories/legal-repository';

export async function confirmTerms(version: string): Promise<void> {
  await acceptTerms(version);
  showSuccessToast(i18n.t('legal.update.accepted'));
}

/** Asks once per launch. It can be postponed, so that new terms never block a withdrawal. */
export function TermsUpdateSheet() {
  const { t } = useTranslation();
  const { data: status } = useQuery(getTermsStatusQuery());
  const [isPostponed, setIsPostponed] = useState(false);
  if (!status) return null;

  function openTerms() {
    setIsPostponed(true);
    router.navigate('/legal');
  }

  return (
    <ConfirmSheet
      isOpen={!status.is_accepted && !isPostponed}
      onClose={() => setIsPostponed(true)}
      title={t('legal.update.title')}
      message={t('legal.update.message')}
      confirmLabel={t('legal.update.accept')}
      cancelLabel={t('legal.update.later')}
      onConfirm={() => confirmTerms(status.current_version)}
    >
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('legal.update.read')}
        onPress={openTerms}
      />
    </ConfirmSheet>
  );
}
