import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { useAction } from '@/components/ui/toast';
import { shareDataExport } from '@/repositories/privacy-repository';

const CONTENTS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'work', icon: 'briefcase-outline' },
  { name: 'messages', icon: 'chatbubble-outline' },
  { name: 'money', icon: 'wallet-outline' },
] as const;

export function MyDataScreen() {
  const { t } = useTranslation();
  const dataExport = useAction(shareDataExport);
  return (
    <Screen>
      <ScrollBody>
        <SummaryCard
          icon="download-outline"
          title={t('privacy.export.heading')}
          message={t('privacy.export.intro')}
        />
        <Section title={t('privacy.export.contentsTitle')}>
          <RowGroup>
            {CONTENTS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`privacy.export.contents.${name}.title`)}
                subtitle={t(`privacy.export.contents.${name}.body`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Notice icon="lock-closed-outline" message={t('privacy.export.warning')} />
      </ScrollBody>
      <Footer>
        <Button
          label={t('privacy.export.submit')}
          isLoading={dataExport.isPending}
          requiresNetwork
          onPress={dataExport.mutate}
        />
      </Footer>
    </Screen>
  );
}
