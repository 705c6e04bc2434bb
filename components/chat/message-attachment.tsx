import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BubbleColors } from '@/components/chat/bubble';
import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { formatFileDetails, getFileIcon, splitFileName } from '@/components/files/file-details';
import { ImageViewer } from '@/components/files/image-viewer';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { useAction } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { CHAT_SIZES } from '@/constants/chat';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';
import { shareRemoteFile, type Attachment } from '@/repositories/file-repository';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

type FileSummaryProps = PropsWithChildren<{
  name: string;
  contentType: string;
  colors: BubbleColors;
}>;

/** A file's icon and name, above `children`. */
export function FileSummary({ name, contentType, colors, children }: FileSummaryProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.file}>
      <IconTile name={getFileIcon(contentType)} />
      <Column style={styles.fileText}>
        <UserText weight="medium" color={colors.text} align="start" numberOfLines={2}>
          {splitFileName(name).stem}
        </UserText>
        {children}
      </Column>
    </Row>
  );
}

export function FileAttachment(props: { attachment: Attachment; colors: BubbleColors }) {
  const { attachment, colors } = props;
  const { t } = useTranslation();
  const sharing = useAction(() => shareRemoteFile(attachment));
  return (
    <Touchable
      aria-label={t('files.open', { name: attachment.name })}
      aria-busy={sharing.isPending}
      disabled={sharing.isPending}
      onPress={sharing.mutate}
    >
      <FileSummary name={attachment.name} contentType={attachment.content_type} colors={colors}>
        <Text variant="caption" color={colors.secondary}>
          {sharing.isPending ? t('common.states.loading') : formatFileDetails(attachment)}
        </Text>
      </FileSummary>
    </Touchable>
  );
}

export function ImageAttachment({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useDisclosure();
  // The size is known before the image loads, so the list does not jump.
  const naturalRatio = (attachment.width ?? 1) / (attachment.height ?? 1);
  const aspectRatio = Math.min(Math.max(naturalRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <>
      <Touchable aria-label={t('files.open', { name: attachment.name })} onPress={viewer.open}>
        <AuthenticatedImage
          path={attachment.thumbnail_url ?? attachment.url}
          style={[styles.image, { aspectRatio }]}
        />
      </Touchable>
      <ImageViewer image={viewer.isOpen ? attachment : null} onClose={viewer.close} />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    file: { paddingTop: SPACING.xs },
    fileText: { flexShrink: 1, flexGrow: 1 },
    image: {
      width: CHAT_SIZES.attachmentWidth,
      borderRadius: RADIUS.input,
      backgroundColor: colors.neutralContainer,
    },
  }),
);
