import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { LOCALES, type Locale } from '@/constants/locales';
import { useLocale } from '@/hooks/use-locale';

/** Each language is named in itself, whichever one the app is in. */
export const LANGUAGE_NAMES: Record<Locale, string> = { ar: 'العربية', en: 'English' };

export function LanguageChoices({ onSelect }: { onSelect: (locale: Locale) => void }) {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  return (
    <Column role="radiogroup" aria-label={t('onboarding.language')} gap="md">
      {LOCALES.map((locale) => (
        <Choice
          key={locale}
          title={LANGUAGE_NAMES[locale]}
          isSelected={locale === currentLocale}
          onPress={() => onSelect(locale)}
        />
      ))}
    </Column>
  );
}
