export { ContractPayments } from '@/components/payments/contract-payments';
export { PaymentSheet } from '@/components/payments/payment-sheet';
export type { PaymentTarget } from '@/repositories/payment-repository';
