import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useStore } from '@/hooks/use-store';
import { createStylesHook } from '@/hooks/use-theme';
import { createStore } from '@/utils/store';

// Shares of the window's height. A taller footer scrolls, or stays behind the keyboard.
const MAX_FOOTER_SHARE = 0.5;
const MAX_STICKY_FOOTER_SHARE = 0.25;

/** How much of the screen its Footer covers above an open keyboard. */
const StickyHeightContext = createContext(createStore(0));

/** A bar that every screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" color="warning" />
      <Text
        variant="caption"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {t('common.states.offlineBanner')}
      </Text>
    </Row>
  );
}

/** The frame of a screen under a stack header. It holds a body and, optionally, a Footer. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [stickyHeightStore] = useState(() => createStore(0));
  return (
    <View style={styles.screen}>
      <OfflineBanner />
      {use(ScreenBannerContext)}
      <StickyHeightContext value={stickyHeightStore}>{children}</StickyHeightContext>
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
      <Row wraps justify="space-between" style={styles.tabHeader}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
        ) : (
          <Column grows>{title}</Column>
        )}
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
  const stickyHeight = useStore(use(StickyHeightContext));
  return (
    <KeyboardAwareScrollView
      bottomOffset={stickyHeight + SIZES.row}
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

type FooterProps = PropsWithChildren<{
  /** False inside a KeyboardAvoidingView, which already moves it. */
  followsKeyboard?: boolean;
}>;

/** The screen's main actions, above the home bar, and above the keyboard when they are short. */
export function Footer({ followsKeyboard = true, children }: FooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const stickyHeightStore = use(StickyHeightContext);
  const [height, setHeight] = useState(0);
  const isSticky = followsKeyboard && height <= windowHeight * MAX_STICKY_FOOTER_SHARE;

  useEffect(() => {
    stickyHeightStore.setState(isSticky ? height : 0);
    return () => stickyHeightStore.setState(0);
  }, [stickyHeightStore, isSticky, height]);

  return (
    <KeyboardStickyView
      enabled={isSticky}
      // The keyboard covers the home bar's inset.
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <ScrollView
        testID="footer"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={{ flexGrow: 0, maxHeight: windowHeight * MAX_FOOTER_SHARE }}
        contentContainerStyle={styles.footerContent}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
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
    footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    footer: {
      borderTopWidth: SIZES.border,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
