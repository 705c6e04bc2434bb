import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { FileSource, PickedFile } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { IconName } from '@/components/ui/icon';
import { MenuSheet, type MenuItem } from '@/components/ui/overflow-menu';
import type { SheetControlProps } from '@/components/ui/sheet';
import { useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'photos', icon: 'images-outline' },
  { source: 'camera', icon: 'camera-outline' },
  { source: 'documents', icon: 'folder-open-outline' },
];

type FilePickerSheetProps = SheetControlProps & {
  /** The document picker has no limit of its own, so it can return more than `maxCount`. */
  onPick: (files: PickedFile[]) => void;
  maxCount?: number;
  imagesOnly?: boolean;
  title?: string;
  /** Listed after the sources. */
  extraItems?: MenuItem[];
};

export function FilePickerSheet(props: FilePickerSheetProps) {
  const {
    isOpen,
    onClose,
    onPick,
    maxCount = 1,
    imagesOnly = false,
    title,
    extraItems = [],
  } = props;
  const { t } = useTranslation();
  const deniedSheet = useDisclosure();
  const picking = useAction(async (source: FileSource) => {
    const files = await getAdapters().files.pickFiles(source, { maxCount, imagesOnly });
    if (files === 'denied') deniedSheet.open();
    else if (files.length > 0) onPick(files);
  });

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={title ?? t(imagesOnly ? 'files.addImage' : 'files.addFile')}
        items={[
          ...SOURCES.map(({ source, icon }) => ({
            icon,
            title: t(`files.sources.${source}`),
            onPress: () => picking.mutate(source),
          })),
          ...extraItems,
        ]}
      />
      <ConfirmSheet
        isOpen={deniedSheet.isOpen}
        onClose={deniedSheet.close}
        title={t('files.cameraDenied.title')}
        message={t('files.cameraDenied.message')}
        confirmLabel={t('common.actions.openSettings')}
        requiresNetwork={false}
        onConfirm={() => Linking.openSettings()}
      />
    </>
  );
}
