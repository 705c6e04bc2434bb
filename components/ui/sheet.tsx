import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { subscribeToUserChange } from '@/api/session';
import { IconAction } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { OPACITY, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useStore } from '@/hooks/use-store';
import { createStylesHook } from '@/hooks/use-theme';
import { createStore } from '@/utils/store';

const openSheetCountStore = createStore(0);

/** Inputs inside a sheet tell it when the keyboard opens. */
export const IsInSheetContext = createContext(false);

export type SheetControlProps = { isOpen: boolean; onClose: () => void };

type SheetProps = PropsWithChildren<
  SheetControlProps & {
    title: string;
    /** Keeps the sheet open, for example while a payment is in flight. */
    isLocked?: boolean;
  }
>;

/**
 * The content renders in a portal, outside the screen's contexts, and only while the sheet is open.
 * A form in a sheet therefore has its own Form, and starts empty each time.
 */
export function Sheet(props: SheetProps) {
  // A modal stays mounted through its closing animation, during which it cannot be presented
  // again, so each opening has its own.
  const [wasOpen, setWasOpen] = useState(false);
  const [modalKey, setModalKey] = useState(0);
  const [dismissedKey, setDismissedKey] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setModalKey(modalKey + 1);
  }

  function handleDismiss() {
    setDismissedKey((key) => Math.max(key, modalKey));
    if (props.isOpen) props.onClose();
  }

  if (modalKey === dismissedKey) return null;
  return <SheetModal key={modalKey} {...props} onDismiss={handleDismiss} />;
}

/** Hides `children` from screen readers while a sheet is open. The phone ignores `aria-modal`. */
export function SheetUnderlay({ children }: PropsWithChildren) {
  const isCovered = useStore(openSheetCountStore) > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={useStyles().underlay}
    >
      {children}
    </View>
  );
}

/** Calls `onRequest` on Android's Back, when the sheet's screen loses focus, and at sign-out. */
function useCloseRequests(isOpen: boolean, onRequest: () => void): void {
  const navigation = use(NavigationContext);
  const requestClose = useStableCallback(onRequest);

  useEffect(() => {
    if (!isOpen) return;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    const unsubscribeFromBlur = navigation?.addListener('blur', requestClose);
    const unsubscribeFromUser = subscribeToUserChange(requestClose);
    return () => {
      backSubscription.remove();
      unsubscribeFromBlur?.();
      unsubscribeFromUser();
    };
  }, [isOpen, navigation, requestClose]);
}

function SheetModal(props: SheetProps & { onDismiss: () => void }) {
  const { isOpen, onClose, onDismiss, title, isLocked = false, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const hasOpenedRef = useRef(false);
  const unmountModal = useStableCallback(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) return modalRef.current?.present();
    modalRef.current?.dismiss();
    // The library drops a dismissal that comes before the sheet is measured, and opens it anyway.
    if (!hasOpenedRef.current) unmountModal();
  }, [isOpen, unmountModal]);

  useEffect(() => {
    if (!isOpen) return;
    openSheetCountStore.setState(openSheetCountStore.getState() + 1);
    return () => openSheetCountStore.setState(openSheetCountStore.getState() - 1);
  }, [isOpen]);

  function closeUnlessLocked() {
    if (!isLocked) onClose();
  }

  useCloseRequests(isOpen, closeUnlessLocked);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={OPACITY.scrim}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={() => (hasOpenedRef.current = true)}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeUnlessLocked}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconAction
              icon="close"
              color="secondary"
              label={t('common.actions.close')}
              isDisabled={isLocked}
              onPress={onClose}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    underlay: { flex: 1 },
    background: {
      borderTopStartRadius: RADIUS.sheet,
      borderTopEndRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: SIZES.tile,
      height: SPACING.xs,
      marginVertical: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.divider,
    },
    header: { marginEnd: -SPACING.sm, marginBottom: -SPACING.xs },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  }),
);
