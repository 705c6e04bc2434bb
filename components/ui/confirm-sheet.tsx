import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { playErrorHaptic } from '@/utils/haptics';

type ConfirmSheetProps = PropsWithChildren<
  SheetControlProps & {
    title: string;
    /** The consequence. Amounts go in `children`. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    /** The sheet closes when this resolves, and shows the error when it rejects. */
    onConfirm: () => Promise<unknown> | void;
    isDestructive?: boolean;
    requiresNetwork?: boolean;
  }
>;

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  requiresNetwork = true,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
    onError: playErrorHaptic,
  });

  function closeSheet() {
    confirmation.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title} isLocked={confirmation.isPending}>
      <Text color="secondary">{message}</Text>
      {children}
      {confirmation.error && <Notice tone="danger" message={describeError(confirmation.error)} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isPending}
        requiresNetwork={requiresNetwork}
        onPress={confirmation.mutate}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="plain"
        isCompact
        isDisabled={confirmation.isPending}
        onPress={closeSheet}
      />
    </Sheet>
  );
}
