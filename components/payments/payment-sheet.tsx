import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, isRetryableError } from '@/api/errors';
import { CheckoutForm, CheckoutSteps } from '@/components/payments/checkout-form';
import { PaymentPending, PaymentSuccess } from '@/components/payments/payment-status';
import { usePaymentFlow, type PaymentFlow } from '@/components/payments/use-payment-flow';
import { QueryFallback } from '@/components/ui/query-view';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import type { Checkout, PaymentTarget } from '@/repositories/payment-repository';

type PaymentSheetProps = {
  target: PaymentTarget | null;
  /** What the payment does besides funding escrow. It shows above the payment methods. */
  description?: string;
  onClose: () => void;
};

/**
 * Open while `target` is set. Render it outside any row or button that the payment removes, since
 * the screen beneath refreshes while the sheet shows the result.
 */
export function PaymentSheet({ target, ...props }: PaymentSheetProps) {
  const isOpen = target !== null;
  // A new `index` remounts the checkout on each opening. `target` is kept for the closing animation.
  const [opening, setOpening] = useState({ index: 0, isOpen, target });
  if (isOpen !== opening.isOpen) {
    setOpening(isOpen ? { index: opening.index + 1, isOpen, target } : { ...opening, isOpen });
  }

  if (!opening.target) return null;
  return <CheckoutSheet key={opening.index} target={opening.target} isOpen={isOpen} {...props} />;
}

function getTitleKey(checkout: Checkout | undefined) {
  if (!checkout) return 'loading';
  if (checkout.purpose !== 'hire') return checkout.purpose;
  return checkout.weekly_limit_hours === null ? 'firstMilestone' : 'firstWeek';
}

type CheckoutSheetProps = SheetControlProps & { target: PaymentTarget; description?: string };

function CheckoutSheet({ target, description, isOpen, onClose }: CheckoutSheetProps) {
  const { t } = useTranslation();
  const flow = usePaymentFlow(target, isOpen);
  const { payment } = flow;
  const checkout = flow.checkoutQuery.data;

  function renderStep(loadedCheckout: Checkout) {
    switch (payment?.status) {
      case 'initiated':
        return <PaymentPending payment={payment} onOpenPage={flow.openActionPage} />;
      case 'succeeded':
        return <PaymentSuccess payment={payment} onClose={onClose} />;
      default:
        return (
          <CheckoutSteps
            checkout={loadedCheckout}
            description={description}
            failureReason={payment?.failure_reason}
          />
        );
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`payments.titles.${getTitleKey(checkout)}`)}
      isLocked={flow.isSubmitting}
    >
      {checkout ? (
        <CheckoutForm checkout={checkout} onSubmit={flow.submitOrder}>
          {renderStep(checkout)}
        </CheckoutForm>
      ) : (
        <CheckoutFallback query={flow.checkoutQuery} onClose={onClose} />
      )}
    </Sheet>
  );
}

type CheckoutFallbackProps = { query: PaymentFlow['checkoutQuery']; onClose: () => void };

function CheckoutFallback({ query, onClose }: CheckoutFallbackProps) {
  const { t } = useTranslation();
  if (!query.error || isRetryableError(query.error)) {
    return <QueryFallback query={query} skeleton={<RowsSkeleton />} />;
  }
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="warning"
      title={t('payments.unavailableTitle')}
      message={describeError(query.error)}
      action={{ label: t('common.actions.back'), variant: 'secondary', onPress: onClose }}
    />
  );
}
