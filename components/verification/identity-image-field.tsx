import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PickedFile } from '@/adapters/files';
import { describeError } from '@/api/errors';
import { FilePickerSheet } from '@/components/files/file-picker-sheet';
import { FieldFrame } from '@/components/ui/field-frame';
import { useFormField } from '@/components/ui/form';
import { IconTile } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';
import { uploadIdentityImage, type DocumentSide } from '@/repositories/verification-repository';

export const UPLOAD_MUTATION_KEY = ['verification', 'upload'];

export function IdentityImageField({ side }: { side: DocumentSide }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const picker = useDisclosure();
  const { value: uri, error: fieldError, onChange } = useFormField<string>(side);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: PickedFile) => uploadIdentityImage(side, file),
    onSuccess: (_, file) => onChange(file.uri),
  });
  const label = t(`verification.sides.${side}`);
  const error = upload.error ? describeError(upload.error) : fieldError;

  function renderContent() {
    if (upload.isPending) return <Spinner />;
    if (uri) {
      return (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <>
        <IconTile name="camera-outline" />
        <Text variant="caption" color="secondary" align="center">
          {t('verification.addImage')}
        </Text>
      </>
    );
  }

  return (
    <FieldFrame label={label} error={error} hint={uri ? t('verification.replaceImage') : undefined}>
      <Touchable
        aria-label={label}
        aria-busy={upload.isPending}
        disabled={upload.isPending}
        onPress={picker.open}
        style={[styles.frame, error !== undefined && styles.invalid]}
      >
        {renderContent()}
      </Touchable>
      <FilePickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        imagesOnly
        onPick={([file]) => file && upload.mutate(file)}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      minHeight: SIZES.textArea,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.lg,
      overflow: 'hidden',
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
  }),
);
