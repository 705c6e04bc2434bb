import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '@/components/documents/document-icons';
import { TrailingColumn } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { MonthHeading } from '@/components/wallet/month-heading';
import { MAX_FONT_SCALES } from '@/constants/theme';
import { formatDatePattern, formatMonth } from '@/i18n/dates';
import { getDocumentsQuery, type DocumentSummary } from '@/repositories/document-repository';

export function DocumentListScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getDocumentsQuery());
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        getGroupKey={(document) => formatMonth(document.transacted_at)}
        renderGroupTitle={(document) => <MonthHeading time={document.transacted_at} />}
        renderItem={(document) => <DocumentRow document={document} />}
        empty={
          <StateMessage
            icon="receipt-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyBody')}
            action={{
              label: t('documents.openContracts'),
              variant: 'secondary',
              onPress: () => router.dismissTo('/contracts'),
            }}
          />
        }
      />
    </Screen>
  );
}

function DocumentRow({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  const day = formatDatePattern(document.transacted_at, 'd MMM');
  return (
    <ListRow
      {...DOCUMENT_ICONS[document.kind]}
      title={document.milestone_title || document.job_title}
      subtitle={`${t(`documents.kinds.${document.kind}`)} · ${day}`}
      trailing={
        <TrailingColumn>
          <Money showsCents amount={document.total} currency={document.currency} />
          <Text
            variant="label"
            weight="regular"
            color="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            {document.number}
          </Text>
        </TrailingColumn>
      }
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
