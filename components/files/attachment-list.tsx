import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { formatFileDetails, getFileIcon, splitFileName } from '@/components/files/file-details';
import { ImageViewer } from '@/components/files/image-viewer';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { useAction } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook, useColors } from '@/hooks/use-theme';
import { shareRemoteFile, type Attachment } from '@/repositories/file-repository';

export function AttachmentList({ attachments }: { attachments: readonly Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <Column gap="sm">
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </Column>
  );
}

type AttachmentRowProps = { attachment: Attachment; action?: ReactNode };

/** Opens an image in the viewer, and any other file in the system's sheet. */
export function AttachmentRow({ attachment, action }: AttachmentRowProps) {
  const { t } = useTranslation();
  const styles = useFileRowStyles();
  const viewer = useDisclosure();
  const sharing = useAction(() => shareRemoteFile(attachment));

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        aria-label={t('files.open', { name: attachment.name })}
        aria-busy={sharing.isPending}
        disabled={sharing.isPending}
        onPress={attachment.thumbnail_url ? viewer.open : sharing.mutate}
        style={styles.content}
      >
        <AttachmentTile attachment={attachment} isLoading={sharing.isPending} />
        <Column grows>
          <FileName name={attachment.name} />
          <Text variant="caption" color="secondary" direction="ltr">
            {formatFileDetails(attachment)}
          </Text>
        </Column>
      </Touchable>
      {action}
      <ImageViewer image={viewer.isOpen ? attachment : null} onClose={viewer.close} />
    </Row>
  );
}

/** Omits the extension, which bidirectional reordering moves mid-line in a mixed-script name. */
export function FileName({ name }: { name: string }) {
  return (
    <UserText variant="detail" weight="medium" align="start" numberOfLines={1}>
      {splitFileName(name).stem}
    </UserText>
  );
}

function AttachmentTile({ attachment, isLoading }: { attachment: Attachment; isLoading: boolean }) {
  const styles = useFileRowStyles();
  const colors = useColors();
  if (isLoading)
    return <ActivityIndicator aria-hidden color={colors.primary} style={styles.tile} />;
  if (!attachment.thumbnail_url) return <IconTile name={getFileIcon(attachment.content_type)} />;
  return <AuthenticatedImage path={attachment.thumbnail_url} style={styles.tile} />;
}

export const useFileRowStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: {
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.sm,
    },
    tile: {
      width: SIZES.tile,
      height: SIZES.tile,
      borderRadius: RADIUS.input,
      backgroundColor: colors.neutralContainer,
    },
  }),
);
