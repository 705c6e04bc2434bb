import { useState } from 'react';

import type { PaymentTarget } from '@/components/payments';
import type { Proposal } from '@/repositories/proposal-repository';

/** The props of a PaymentSheet, and the function that opens it on the version that is on screen. */
export function useHireSheet() {
  const [target, setTarget] = useState<PaymentTarget | null>(null);
  return {
    sheetProps: { target, onClose: () => setTarget(null) },
    open: (proposal: Proposal) =>
      setTarget({ proposalId: proposal.id, proposalVersion: proposal.version }),
  };
}
