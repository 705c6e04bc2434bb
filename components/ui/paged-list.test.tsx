import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createPagedQuery } from '@/api/pagination';
import { invalidateResources } from '@/api/query-client';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { renderScreen } from '@/dev/testing/render';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

const fetchPage = jest.fn();

function ItemList() {
  const query = useInfiniteQuery(createPagedQuery({ queryKey: ['items'], fetchPage }));
  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>فارغة</Text>}
    />
  );
}

function getCellLayoutHandler(index: number) {
  return screen.root.find((node) => node.type === 'View' && node.props.index === index).props
    .onLayout;
}

it('ignores the layout event of an item that has left the list', async () => {
  fetchPage.mockResolvedValue({ next: null, results: [{ id: 'الأول' }] });
  renderScreen(<ItemList />);
  await screen.findByText('الأول');
  const onLayout = getCellLayoutHandler(0);
  fetchPage.mockResolvedValue({ next: null, results: [] });

  await act(() => invalidateResources(['items']));
  await screen.findByText('فارغة');

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
