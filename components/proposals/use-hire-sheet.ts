import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentTarget } from '@/repositories/payment-repository';
import type { Proposal } from '@/repositories/proposal-repository';

/** The props of a PaymentSheet, and the function that opens it on the version that is on screen. */
export function useHireSheet() {
  const { t } = useTranslation();
  const [target, setTarget] = useState<PaymentTarget | null>(null);
  const [description, setDescription] = useState<string>();

  function openSheet(proposal: Proposal) {
    setTarget({ proposalId: proposal.id, proposalVersion: proposal.version });
    setDescription(t('payments.hireDescription', { name: proposal.freelancer.name }));
  }

  return { sheetProps: { target, description, onClose: () => setTarget(null) }, open: openSheet };
}
