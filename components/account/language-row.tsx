import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LanguageChoices } from '@/components/onboarding/language-choices';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Locale } from '@/constants/locales';
import { useDisclosure } from '@/hooks/use-disclosure';
import { chooseLocale, useLocale } from '@/hooks/use-locale';

export function LanguageRow() {
  const { t } = useTranslation();
  const locale = useLocale();
  const sheet = useDisclosure();

  function selectLocale(choice: Locale) {
    sheet.close();
    if (choice !== locale) void chooseLocale(choice, '/account');
  }

  return (
    <>
      <ListRow
        title={t('account.language.title')}
        icon="language-outline"
        trailing={LANGUAGE_NAMES[locale]}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('account.language.title')}>
        <LanguageChoices onSelect={selectLocale} />
        <Text variant="caption" color="secondary">
          {t('account.language.restartNote')}
        </Text>
      </Sheet>
    </>
  );
}
