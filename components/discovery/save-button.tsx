import { useMutation, useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useAppMode } from '@/hooks/use-session';
import {
  getSavedIdsQuery,
  getSavedStateMutation,
  type SavedKind,
} from '@/repositories/saved-item-repository';

/** The end padding that keeps a card's first line from overlapping its bookmark. */
export const BOOKMARK_INSET = SIZES.touchTarget - SPACING.lg;

type SaveButtonProps = { kind: SavedKind; itemId: string; idleColor?: ColorName };

export function SaveButton({ kind, itemId, idleColor }: SaveButtonProps) {
  const { t } = useTranslation();
  const isGuest = useAppMode() === 'guest';
  const { data: isSaved = false } = useQuery({
    ...getSavedIdsQuery(),
    enabled: !isGuest,
    select: (ids) => ids[kind].includes(itemId),
  });
  const { mutate } = useMutation({ ...getSavedStateMutation(), onError: showErrorToast });

  function toggleSaved() {
    if (isGuest) return router.push('/sign-in');
    void selectionAsync();
    mutate({ kind, itemId, isSaved: !isSaved });
  }

  return (
    <IconAction
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : idleColor}
      label={t(`discovery.${kind}.${isSaved ? 'remove' : 'save'}`)}
      onPress={toggleSaved}
    />
  );
}

/** Overlays the bookmark on a pressable card. Inside the card, a screen reader would not reach it. */
export function BookmarkFrame({ children, ...button }: PropsWithChildren<SaveButtonProps>) {
  return (
    <View>
      {children}
      <View style={styles.bookmark}>
        <SaveButton {...button} idleColor="secondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bookmark: { position: 'absolute', top: SPACING.sm, end: SPACING.xs },
});
