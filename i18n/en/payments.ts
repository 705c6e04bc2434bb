import type { payments as arabic } from '@/i18n/ar/payments';
import type { EnglishStrings } from '@/i18n/types';

export const payments: EnglishStrings<typeof arabic> = {
  titles: {
    loading: 'Pay into escrow',
    firstMilestone: 'Fund the first milestone',
    firstWeek: 'Fund the first week',
    milestone: 'Fund the next milestone',
    top_up: 'Top up escrow',
  },
  hireDescription: 'Paying hires {{name}} and declines any other proposals.',
  fixedRule_one:
    'The money stays in escrow until you approve the work, or a day passes after delivery with no reply from you.',
  fixedRule_other:
    'The money stays in escrow until you approve the work, or {{count}} days pass after delivery with no reply from you.',
  hourlyRule:
    'Logged hours are paid every Monday unless you query them. Whatever is unused stays in escrow.',
  weekHours_one: '1 hour a week',
  weekHours_other: '{{count}} hours a week',
  topUpAmount: 'Top-up to the weekly amount',
  gatewayFee: 'Payment fee',
  total: 'Total',
  payee: 'Freelancer',
  methodLabel: 'Payment method',
  methods: {
    mada: { title: 'Mada', description: 'Saudi bank card' },
    applepay: { title: 'Apple Pay', description: 'From your phone’s wallet' },
    card: { title: 'Visa or Mastercard', description: 'Credit card' },
  },
  brands: { mada: 'Mada', applepay: 'Apple Pay', visa: 'Visa', mastercard: 'Mastercard' },
  card: {
    number: 'Card number',
    expiry: 'Expiry date',
    securityCode: 'CVV',
    holderName: 'Name on card',
    privacy: 'We keep only your card’s brand and last four digits.',
  },
  actions: {
    enterCard: 'Continue to payment',
    changeMethod: 'Change',
    hire: 'Pay and start the contract',
    milestone: 'Pay and fund the milestone',
    top_up: 'Pay and top up',
    openPage: 'Open the confirmation page',
    cancelPayment: 'Cancel and pay another way',
    viewContract: 'View contract',
  },
  unavailableTitle: 'The payment can’t start',
  actionRequired: {
    title: 'Confirm your payment',
    card: 'Your bank needs you to confirm {{amount}}. Finish on its page, then come back here.',
    applepay: 'Confirm {{amount}} on the Apple Pay page, then come back here.',
  },
  confirming: {
    title: 'Confirming your payment',
    body: 'We’re waiting for your bank’s answer on {{amount}}. There’s no need to pay again.',
    offline: 'You’re offline. The result will show once you reconnect.',
    note: 'You can close this. We’ll notify you of the result.',
  },
  success: {
    hire: 'The contract has started',
    milestone: 'Milestone funded',
    top_up: 'Escrow topped up',
    body: '{{amount}} is held in escrow, and we’ve told the freelancer.',
    paid: 'Amount paid',
  },
  failureTitle: 'The payment didn’t go through',
  failures: {
    declined: 'Your bank declined it and charged nothing. Check the details or try another card.',
    insufficient_funds: 'The card has insufficient funds and wasn’t charged. Try another card.',
    authentication_failed:
      'Verification failed and nothing was charged. Try again or use another card.',
    gateway_unavailable:
      'The payment service isn’t responding and nothing was charged. Try again shortly.',
    cancelled: 'You cancelled it. If your bank still charges you, we’ll refund it in full.',
    expired: 'Your bank didn’t answer in time. If it still charges you, we’ll refund it in full.',
    no_longer_applicable:
      'The proposal or contract changed while you paid. We’re refunding it in full, with the fee.',
  },
  history: {
    title: 'Payments',
    weekPayment: 'Hours funding',
    refund: 'Refund',
    statuses: {
      initiated: 'Confirming',
      succeeded: 'Paid',
      failed: 'Failed',
      refunded: 'Refunded',
    },
    refundStatuses: {
      pending: 'In progress',
      sent_to_card: 'Sent to your card',
      sent_to_wallet: 'In your wallet',
    },
  },
  errors: {
    card_expired: 'This card has expired.',
    checkout_total_changed: 'The amount has changed. Check the new total and try again.',
    freelancer_not_hireable: 'This freelancer isn’t taking new contracts right now.',
    invalid_card_expiry: 'Enter the month and year, like 08/29.',
    invalid_card_number: 'This card number isn’t valid. Check its digits.',
    invalid_card_security_code: 'The three digits on the back.',
    job_not_hiring: 'This job is closed or already filled.',
    nothing_to_fund: 'Nothing is due now. It may be funded already, or the contract has changed.',
    payment_in_flight: 'A payment for this job is being confirmed. Wait for its result first.',
    payment_method_unavailable: 'This payment method doesn’t support the job’s currency.',
    proposal_changed: 'The freelancer edited this proposal. Review the new one before paying.',
    proposal_not_hireable: 'This proposal is no longer available.',
    self_hire: 'You can’t hire yourself.',
    unsupported_card_brand: 'We accept Mada, Visa and Mastercard only.',
  },
};
