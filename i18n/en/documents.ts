import type { documents as arabic } from '@/i18n/ar/documents';
import type { EnglishStrings } from '@/i18n/types';

export const documents: EnglishStrings<typeof arabic> = {
  title: 'Invoices and receipts',
  emptyTitle: 'No invoices or receipts yet',
  emptyBody:
    'You get a receipt for each payment and refund, and a tax invoice for each commission.',
  openContracts: 'View my contracts',
  kinds: {
    payment_receipt: 'Payment receipt',
    refund_receipt: 'Refund receipt',
    tax_invoice: 'Tax invoice',
  },
  subtotals: {
    payment_receipt: 'Paid into escrow',
    refund_receipt: 'Refunded from escrow',
    tax_invoice: 'Commission before VAT',
  },
  gatewayFee: 'Payment fee',
  vat: 'VAT {{rate}}',
  total: 'Total',
  details: 'Details',
  issuedAt: 'Issued',
  job: 'Job',
  milestone: 'Milestone',
  week: 'Week starting',
  paidWith: 'Paid with',
  refundedTo: 'Refunded to',
  originalReceipt: 'Original receipt',
  customer: 'Customer',
  seller: 'Issued by',
  vatNumber: 'VAT number',
  qrCode: 'Invoice QR code',
  qrCodeHint:
    "It holds the seller's name and VAT number, the time of issue, the total and the VAT.",
  share: 'Share as PDF',
  openInvoice: 'View tax invoice',
  receiptHint: 'Tap a completed payment or refund to see its receipt.',
  billing: {
    title: 'Billing details',
    notice: 'These details appear on your next receipts. Receipts already issued do not change.',
    companyName: 'Company name',
    companyNameHint: 'As on your commercial registration.',
    vatNumberHint: 'As on your VAT certificate.',
    saved: 'Billing details saved',
  },
  errors: {
    invalid_vat_number: 'Enter the VAT number as on the certificate, with 7 to 15 digits.',
    invalid_saudi_vat_number: 'A Saudi VAT number has 15 digits, and starts and ends with 3.',
  },
};
