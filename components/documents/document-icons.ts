import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { DocumentSummary } from '@/repositories/document-repository';

export const DOCUMENT_ICONS: Record<DocumentSummary['kind'], { icon: IconName; tone: Tone }> = {
  payment_receipt: { icon: 'card-outline', tone: 'primary' },
  refund_receipt: { icon: 'arrow-undo-outline', tone: 'success' },
  tax_invoice: { icon: 'receipt-outline', tone: 'primary' },
};
