import { useMutation, useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useId, useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import { isRetryableError } from '@/api/errors';
import { useAction } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  createPayment,
  getCheckoutQuery,
  getPaymentStatusQuery,
  invalidatePaymentResources,
  type Payment,
  type PaymentOrder,
  type PaymentTarget,
} from '@/repositories/payment-repository';

/** One checkout: its quote, and the latest payment from submission to its final status. */
export function usePaymentFlow(target: PaymentTarget, isActive: boolean) {
  const checkoutQuery = useQuery({ ...getCheckoutQuery(target, useId()), enabled: isActive });
  const sendWithKey = useIdempotencyKey();
  const pageOpening = useAction((url: string) => getAdapters().paymentBrowser.openPage(url));

  // A payment that an earlier checkout or a lost reply left in flight is resumed, not repeated.
  const [trackedPayment, setTrackedPayment] = useState<Payment | null>(null);
  const [resumedPaymentId, setResumedPaymentId] = useState<string | null>(null);
  const paymentInFlight = checkoutQuery.data?.payment_in_flight;
  if (paymentInFlight && paymentInFlight.id !== resumedPaymentId) {
    setResumedPaymentId(paymentInFlight.id);
    setTrackedPayment(paymentInFlight);
  }
  const { data: payment } = useQuery({
    ...getPaymentStatusQuery(trackedPayment),
    subscribed: isActive,
  });

  const submission = useMutation({
    mutationFn: (order: PaymentOrder) => sendWithKey((key) => createPayment(target, order, key)),
    // The variables contain the card details, so the mutation is evicted when the sheet unmounts.
    gcTime: 0,
    onMutate: () => setTrackedPayment(null),
    onSuccess: (createdPayment) => {
      setTrackedPayment(createdPayment);
      if (createdPayment.action_url) pageOpening.mutate(createdPayment.action_url);
    },
    onError: (error) => {
      if (isRetryableError(error)) return;
      void checkoutQuery.refetch();
      void invalidatePaymentResources();
    },
  });

  // A refused checkout means that the underlying screen's data is stale.
  const isCheckoutRefused = checkoutQuery.isLoadingError && !isRetryableError(checkoutQuery.error);
  useEffect(() => {
    if (isCheckoutRefused) void invalidatePaymentResources();
  }, [isCheckoutRefused]);

  const settledPaymentId = payment && payment.status !== 'initiated' ? payment.id : null;
  const hasSucceeded = payment?.status === 'succeeded';
  useEffect(() => {
    if (!settledPaymentId) return;
    void getAdapters().paymentBrowser.closePage();
    void notificationAsync(NotificationFeedbackType[hasSucceeded ? 'Success' : 'Error']);
    void invalidatePaymentResources();
  }, [settledPaymentId, hasSucceeded]);

  return {
    checkoutQuery,
    payment,
    isSubmitting: submission.isPending,
    submitOrder: submission.mutateAsync,
    openActionPage: pageOpening.mutate,
  };
}

export type PaymentFlow = ReturnType<typeof usePaymentFlow>;
