import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createStylesHook } from '@/hooks/use-theme';

/** A bar that every screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" color="warning" />
      <Text variant="caption" weight="medium" color="warning">
        {t('common.states.offlineBanner')}
      </Text>
    </Row>
  );
}

/** The frame of a screen under a stack header. It holds a body and, optionally, a Footer. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <OfflineBanner />
      {use(ScreenBannerContext)}
      {children}
    </View>
  );
}

type TabScreenProps = PropsWithChildren<{
  /** A string shows as the large title. */
  title: ReactNode;
  action?: ReactNode;
}>;

/** The frame of a tab, which has no stack header. */
export function TabScreen({ title, action, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      {use(ScreenBannerContext)}
      <Row style={styles.tabHeader}>
        <Column grows>
          {typeof title === 'string' ? (
            <Text role="heading" variant="largeTitle">
              {title}
            </Text>
          ) : (
            title
          )}
        </Column>
        {action}
      </Row>
      {children}
    </View>
  );
}

/** Search and filters that stay above a list while it scrolls. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

type ScrollBodyProps = PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>;

/** Scrolling content with gutters. It keeps the focused input above the keyboard. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZES.row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      style={styles.screen}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The screen's main actions, above the home bar. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    banner: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.warningContainer,
    },
    tabHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
    toolbar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    body: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: SIZES.border,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
