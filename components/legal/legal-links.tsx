import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';

const LEGAL_PAGES = [
  { slug: 'terms', icon: 'document-text-outline' },
  { slug: 'privacy', icon: 'lock-closed-outline' },
  { slug: 'fees', icon: 'pricetag-outline' },
  { slug: 'operator', icon: 'business-outline' },
] as const satisfies { slug: string; icon: IconName }[];

export function LegalPageRows() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {LEGAL_PAGES.map(({ slug, icon }) => (
        <ListRow
          key={slug}
          icon={icon}
          title={t(`legal.pages.${slug}`)}
          onPress={() => router.push(`/legal/${slug}`)}
        />
      ))}
    </RowGroup>
  );
}

/** The two pages that registration's checkbox names. */
export function ConsentLinks() {
  const { t } = useTranslation();
  return (
    <Row wraps justify="center" gap="none">
      {(['terms', 'privacy'] as const).map((slug) => (
        <Button
          key={slug}
          variant="plain"
          isCompact
          label={t(`legal.pages.${slug}`)}
          onPress={() => router.push(`/legal/${slug}`)}
        />
      ))}
    </Row>
  );
}
