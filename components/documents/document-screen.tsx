import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { DocumentDetails, DocumentParties } from '@/components/documents/document-details';
import { DOCUMENT_ICONS } from '@/components/documents/document-icons';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/toast';
import { AmountSummary } from '@/components/wallet/amount-summary';
import { TransactionSkeleton } from '@/components/wallet/wallet-skeletons';
import { SIZES } from '@/constants/theme';
import { formatPercent } from '@/i18n/money';
import {
  getDocumentQuery,
  shareDocument,
  type DocumentDetail,
} from '@/repositories/document-repository';
import { isZeroAmount } from '@/utils/amounts';

export function DocumentScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getDocumentQuery(documentId));
  const sharing = useAction(() => shareDocument(documentId));
  const title = query.data ? t(`documents.kinds.${query.data.kind}`) : t('documents.title');
  return (
    <Screen>
      <Stack.Screen options={{ title }} />
      <QueryView query={query} skeleton={<TransactionSkeleton />}>
        {(document) => (
          <>
            <ScrollBody>
              <AmountSummary {...DOCUMENT_ICONS[document.kind]} title={document.number}>
                <Money
                  showsCents
                  variant="largeTitle"
                  amount={document.total}
                  currency={document.currency}
                />
              </AmountSummary>
              <DocumentAmounts document={document} />
              <DocumentDetails document={document} />
              <DocumentParties document={document} />
              {document.qr_svg && <InvoiceQrCode svg={document.qr_svg} />}
            </ScrollBody>
            <Footer>
              <Button
                icon="share-outline"
                label={t('documents.share')}
                requiresNetwork
                isLoading={sharing.isPending}
                onPress={() => sharing.mutate()}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DocumentAmounts({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const moneyProps = { currency: document.currency, showsCents: true };
  return (
    <Card gap="sm">
      <SummaryRow label={t(`documents.subtotals.${document.kind}`)}>
        <Money {...moneyProps} amount={document.subtotal} weight="regular" />
      </SummaryRow>
      {!isZeroAmount(document.gateway_fee) && (
        <SummaryRow label={t('documents.gatewayFee')}>
          <Money {...moneyProps} amount={document.gateway_fee} weight="regular" />
        </SummaryRow>
      )}
      {document.kind === 'tax_invoice' && (
        <SummaryRow label={t('documents.vat', { rate: formatPercent(document.vat_rate) })}>
          <Money {...moneyProps} amount={document.vat_amount} weight="regular" />
        </SummaryRow>
      )}
      <Divider />
      <SummaryRow label={t('documents.total')} isTotal>
        <Money {...moneyProps} amount={document.total} />
      </SummaryRow>
    </Card>
  );
}

function InvoiceQrCode({ svg }: { svg: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('documents.qrCode')}>
      <Card>
        <Column align="center" gap="sm">
          <View accessible role="img" aria-label={t('documents.qrCode')}>
            <SvgXml xml={svg} width={SIZES.qrCode} height={SIZES.qrCode} />
          </View>
          <Text variant="caption" color="secondary" align="center">
            {t('documents.qrCodeHint')}
          </Text>
        </Column>
      </Card>
    </Section>
  );
}
