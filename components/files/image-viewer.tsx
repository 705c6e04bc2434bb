import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/api/errors';
import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { ZoomView } from '@/components/files/zoom-view';
import { IconAction } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/use-theme';
import { shareRemoteFile, type Attachment } from '@/repositories/file-repository';

type ViewedImage = Pick<Attachment, 'url' | 'name' | 'content_type' | 'thumbnail_url'>;

type ImageViewerProps = {
  image: ViewedImage | null;
  /** By default the file's name. */
  title?: string;
  onClose: () => void;
};

/** Shows `image` full screen, or nothing while it is null. */
export function ImageViewer({ image, title, onClose }: ImageViewerProps) {
  if (!image) return null;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      aria-label={title ?? image.name}
      onRequestClose={onClose}
    >
      <ViewerContent image={image} title={title ?? image.name} onClose={onClose} />
    </Modal>
  );
}

type ViewerContentProps = { image: ViewedImage; title: string; onClose: () => void };

function ViewerContent({ image, title, onClose }: ViewerContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A toast would show beneath the modal.
  const sharing = useMutation({ mutationFn: () => shareRemoteFile(image) });
  const paths = [image.thumbnail_url, image.url].filter((path) => path !== null);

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
          <ActivityIndicator
            aria-label={t('common.states.loading')}
            color={colors.onFill}
            style={styles.spinner}
          />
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
      <ZoomView>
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
