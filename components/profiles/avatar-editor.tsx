import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PickedFile } from '@/adapters/files';
import { FilePickerSheet } from '@/components/files/file-picker-sheet';
import { Icon } from '@/components/ui/icon';
import { Avatar } from '@/components/ui/person';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/hooks/use-session';
import { createStylesHook, useColors } from '@/hooks/use-theme';
import { removeAvatar, setAvatar } from '@/repositories/profile-repository';

/** The user's own avatar. A picked photo is saved at once, for both roles. */
export function AvatarEditor() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const user = useCurrentUser();
  const picker = useDisclosure();
  const change = useAction(async (photo: PickedFile | null) => {
    await (photo ? setAvatar(photo) : removeAvatar());
    showSuccessToast(t(photo ? 'profiles.photo.saved' : 'profiles.photo.removed'));
  });
  const removalItem = {
    title: t('profiles.photo.remove'),
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () => change.mutate(null),
  } as const;

  return (
    <>
      <Touchable
        aria-label={t('profiles.photo.change')}
        aria-busy={change.isPending}
        onPress={change.isPending ? undefined : picker.open}
      >
        <Avatar person={user} size="lg" />
        <View style={styles.badge}>
          {change.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onFill} />
          ) : (
            <Icon name="camera" size="sm" color="onFill" />
          )}
        </View>
      </Touchable>
      <FilePickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        onPick={([photo]) => photo && change.mutate(photo)}
        imagesOnly
        title={t('profiles.photo.title')}
        extraItems={user.avatar_url ? [removalItem] : []}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      bottom: -SIZES.selectedBorder,
      end: -SIZES.selectedBorder,
      width: SPACING.xxl,
      height: SPACING.xxl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      borderWidth: SIZES.selectedBorder,
      borderColor: colors.surface,
      backgroundColor: colors.fill,
    },
  }),
);
