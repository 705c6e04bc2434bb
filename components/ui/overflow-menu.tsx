import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';

export type MenuItem = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> & {
  onPress: () => void;
};

type MenuSheetProps = SheetControlProps & { title: string; items: readonly MenuItem[] };

export function MenuSheet({ items, ...sheet }: MenuSheetProps) {
  function selectItem(item: MenuItem) {
    sheet.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheet}>
      <RowGroup>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={null} onPress={() => selectItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The three-dot button with its sheet. It renders nothing without items. */
export function OverflowMenu({ items }: { items: readonly MenuItem[] }) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  if (items.length === 0) return null;
  const title = t('common.actions.more');
  return (
    <>
      <IconAction icon="ellipsis-horizontal" label={title} onPress={menu.open} />
      <MenuSheet isOpen={menu.isOpen} onClose={menu.close} title={title} items={items} />
    </>
  );
}
