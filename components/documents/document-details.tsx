import { useTranslation } from 'react-i18next';

import { describePaymentSource } from '@/components/payments/payment-source';
import { Card, Section } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { getLocale } from '@/i18n';
import { formatDate, formatDatePattern, formatTime } from '@/i18n/dates';
import type { DocumentDetail } from '@/repositories/document-repository';

// Unlike other dates in the app, a financial record states the current year too.
const ISSUE_DATE_PATTERN = 'd MMMM yyyy';

/** A label above its value, which can be a long title. An empty value renders nothing. */
function DetailField({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <Column>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <UserText align="start">{value}</UserText>
    </Column>
  );
}

export function DocumentDetails({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { card, week_start } = document;
  const isRefund = document.kind === 'refund_receipt';
  return (
    <Section title={t('documents.details')}>
      <Card>
        <DetailField label={t('documents.job')} value={document.job_title} />
        <DetailField label={t('documents.milestone')} value={document.milestone_title} />
        <DetailField label={t('documents.week')} value={week_start && formatDate(week_start)} />
        <DetailField
          label={t(isRefund ? 'documents.refundedTo' : 'documents.paidWith')}
          value={
            document.is_wallet_refund ? t('wallet.title') : card && describePaymentSource(card)
          }
        />
        <DetailField
          label={t('documents.originalReceipt')}
          value={document.payment_receipt_number}
        />
        <DetailField
          label={t('documents.issuedAt')}
          value={t('common.time.dateAndTime', {
            date: formatDatePattern(document.issued_at, ISSUE_DATE_PATTERN),
            time: formatTime(document.issued_at),
          })}
        />
      </Card>
    </Section>
  );
}

export function DocumentParties({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { seller } = document;
  return (
    <Card>
      <DetailField label={t('documents.customer')} value={document.customer_name} />
      <DetailField label={t('documents.billing.companyName')} value={document.company_name} />
      <DetailField label={t('documents.vatNumber')} value={document.customer_vat_number} />
      <Divider />
      <DetailField label={t('documents.seller')} value={seller[`name_${getLocale()}`]} />
      <DetailField label={t('documents.vatNumber')} value={seller.vat_number} />
    </Card>
  );
}
