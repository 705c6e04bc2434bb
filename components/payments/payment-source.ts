import { i18n } from '@/i18n';
import type { Payment } from '@/repositories/payment-repository';
import { isolateLeftToRight } from '@/utils/bidi';

/** The brand and, for a card, its last four digits. */
export function describePaymentSource({
  method,
  card_last_four,
}: Pick<Payment, 'method' | 'card_last_four'>): string {
  const brand = i18n.t(`payments.brands.${method}`);
  if (!card_last_four) return brand;
  const maskedNumber = `••\u00a0${card_last_four}`;
  return method === 'mada'
    ? `${brand}\u00a0${isolateLeftToRight(maskedNumber)}`
    : isolateLeftToRight(`${brand}\u00a0${maskedNumber}`);
}
