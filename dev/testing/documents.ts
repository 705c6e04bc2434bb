import type { DocumentDetail } from '@/repositories/document-repository';

export function createInvoice(overrides: Partial<DocumentDetail> = {}): DocumentDetail {
  return {
    id: 'entry-1',
    kind: 'tax_invoice',
    number: 'INV-000001',
    transacted_at: '2027-01-10T12:00:00Z',
    issued_at: '2027-01-10T12:00:30Z',
    contract_id: 'contract-1',
    job_title: 'تصميم هوية بصرية لمقهى',
    milestone_title: 'الشعار ودليل الألوان',
    week_start: null,
    seller: { name_ar: 'منصة تجريبية', name_en: 'Sample', vat_number: '300000000000003' },
    customer_name: 'سلمى عادل',
    company_name: '',
    customer_vat_number: '',
    currency: 'SAR',
    subtotal: '26.09',
    gateway_fee: '0.00',
    vat_rate: '0.1500',
    vat_amount: '3.91',
    total: '30.00',
    card: null,
    is_wallet_refund: false,
    payment_receipt_number: '',
    qr_svg: '<svg viewBox="0 0 1 1"><path d="M0 0h1v1z"/></svg>',
    ...overrides,
  };
}
