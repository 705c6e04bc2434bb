import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/api/errors';
import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { ThumbnailStrip } from '@/components/files/thumbnail-strip';
import { ZoomView } from '@/components/files/zoom-view';
import { IconAction } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { createStylesHook } from '@/hooks/use-theme';
import { shareRemoteFile, type Attachment } from '@/repositories/file-repository';

type ViewedImage = Pick<Attachment, 'url' | 'name' | 'content_type' | 'thumbnail_url'>;

type ImageViewerProps = {
  image: ViewedImage | null;
  /** The images to swipe through, `image` among them. */
  gallery?: readonly ViewedImage[];
  /** By default the file's name. */
  title?: string;
  onClose: () => void;
};

/** Shows `image` full screen, or nothing while it is null. */
export function ImageViewer({ image, gallery = [], title, onClose }: ImageViewerProps) {
  if (!image) return null;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      aria-label={title ?? image.name}
      onRequestClose={onClose}
    >
      <ViewerContent
        initialImage={image}
        gallery={gallery}
        title={title ?? image.name}
        onClose={onClose}
      />
    </Modal>
  );
}

type ViewerContentProps = Required<Omit<ImageViewerProps, 'image'>> & { initialImage: ViewedImage };

function ViewerContent({ initialImage, gallery, title, onClose }: ViewerContentProps) {
  const { t } = useTranslation();
  const [image, setImage] = useState(initialImage);
  const forwardSwipe = useDirection() === 'rtl' ? 'right' : 'left';
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A toast would show beneath the modal.
  const sharing = useMutation({ mutationFn: () => shareRemoteFile(image) });
  const paths = [image.thumbnail_url, image.url].filter((path) => path !== null);
  const index = gallery.findIndex(({ url }) => url === image.url);
  const hasOtherImages = gallery.length > 1;

  function selectImage(selectedIndex: number) {
    setImage(gallery[selectedIndex] ?? image);
  }

  function selectAdjacentImage(swipe: 'left' | 'right') {
    selectImage(swipe === forwardSwipe ? index + 1 : index - 1);
  }

  // Android gives a modal its own window, outside the app's gesture root.
  return (
    <GestureHandlerRootView
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <Row style={styles.header}>
        <IconAction
          icon="close"
          color="onFill"
          label={t('common.actions.close')}
          onPress={onClose}
        />
        <Column grows>
          <Text color="onFill" weight="medium" align="center" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {sharing.isPending ? (
          <Spinner color="onFill" style={styles.spinner} />
        ) : (
          <IconAction
            icon="share-outline"
            color="onFill"
            label={t('files.share')}
            onPress={sharing.mutate}
          />
        )}
      </Row>
      {sharing.error && <Notice tone="danger" message={describeError(sharing.error)} />}
      <ZoomView key={image.url} onSwipe={hasOtherImages ? selectAdjacentImage : undefined}>
        {/* The cached thumbnail shows until the full image covers it. */}
        {paths.map((path) => (
          <AuthenticatedImage
            key={path}
            path={path}
            label={path === image.url ? title : undefined}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ))}
      </ZoomView>
      {hasOtherImages && (
        <ThumbnailStrip
          paths={gallery.map(({ thumbnail_url, url }) => thumbnail_url ?? url)}
          selectedIndex={index}
          onSelect={selectImage}
        />
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.scrim },
    header: { padding: SPACING.sm },
    spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  }),
);
