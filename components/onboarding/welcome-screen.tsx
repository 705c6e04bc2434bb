import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuthExit } from '@/components/auth/use-auth-exit';
import { LanguageChoices } from '@/components/onboarding/language-choices';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { chooseLocale, useLocale } from '@/hooks/use-locale';
import { createStylesHook } from '@/hooks/use-theme';

/** `linkedRoute` is the route of the link that started the app for the first time. */
export function WelcomeScreen({ linkedRoute }: { linkedRoute?: Href }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const { exitAuth } = useAuthExit();
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg };

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, padding]}>
      <Column align="center" justify="center" gap="sm" style={styles.introduction}>
        <View style={styles.brandMark}>
          <BrandMark />
        </View>
        <Text role="heading" variant="display" align="center">
          {t('common.appName')}
        </Text>
        <Text color="secondary" align="center">
          {t('onboarding.tagline')}
        </Text>
      </Column>
      {/* A tap only previews the language, so the app reloads once at most: on leaving. */}
      <LanguageChoices onSelect={(choice) => i18n.changeLanguage(choice)} />
      {linkedRoute ? (
        <Button
          label={t('discovery.continueToLink')}
          onPress={() => chooseLocale(locale, linkedRoute, router.replace)}
        />
      ) : (
        <Column gap="sm">
          <Button label={t('onboarding.start')} onPress={() => chooseLocale(locale, '/sign-in')} />
          <Button
            label={t('onboarding.browse')}
            variant="plain"
            onPress={() => chooseLocale(locale, '/').then(exitAuth)}
          />
        </Column>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xl },
    introduction: { flexGrow: 1, paddingTop: SPACING.xl },
    brandMark: {
      marginBottom: SPACING.lg,
      borderRadius: SPACING.xxl,
      backgroundColor: colors.fill,
      boxShadow: `0 ${SPACING.md}px ${SPACING.xxl}px ${colors.primaryMuted}`,
    },
  }),
);
