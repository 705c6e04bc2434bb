import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/account/language-row';
import { LegalPageRows } from '@/components/legal/legal-links';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ScrollBody, TabScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';

export function GuestAccountScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.signIn')}>
      <ScrollBody>
        <Card gap="xl">
          <Column align="center" gap="sm">
            <BrandMark size={SIZES.stateIcon} />
            <Text variant="title" align="center">
              {t('account.guest.title')}
            </Text>
            <Text color="secondary" align="center">
              {t('account.guest.body')}
            </Text>
          </Column>
          <Column gap="sm">
            <Button label={t('auth.signIn.submit')} onPress={() => router.push('/sign-in')} />
            <Button
              label={t('auth.signIn.register')}
              variant="secondary"
              onPress={() => router.push('/register')}
            />
          </Column>
        </Card>
        <RowGroup>
          <LanguageRow />
        </RowGroup>
        <LegalPageRows />
      </ScrollBody>
    </TabScreen>
  );
}
