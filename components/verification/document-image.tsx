import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { ZoomView } from '@/components/files/zoom-view';
import { IconAction } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';

const ID_CARD_ASPECT_RATIO = 85.6 / 54;

/** Unlike an attachment, an ID image is never cached and cannot be shared. */
export function DocumentImage({ image }: { image: Schemas['IdentityImage'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewer = useDisclosure();
  const imageElement = (
    <Image
      source={image.data_url}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <>
      <Touchable
        aria-label={t(`verification.review.sides.${image.side}`)}
        onPress={viewer.open}
        style={styles.preview}
      >
        {imageElement}
      </Touchable>
      <Modal
        visible={viewer.isOpen}
        animationType="fade"
        statusBarTranslucent
        onRequestClose={viewer.close}
      >
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top }]}>
          <IconAction icon="close" label={t('common.actions.close')} onPress={viewer.close} />
          <ZoomView>{imageElement}</ZoomView>
        </GestureHandlerRootView>
      </Modal>
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    preview: {
      aspectRatio: ID_CARD_ASPECT_RATIO,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: colors.divider,
    },
    viewer: { flex: 1, backgroundColor: colors.page },
  }),
);
