import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { i18n } from '@/i18n';

const PLACEHOLDER = 'ابحث عن مشروع أو مهارة';

it.each([
  { fontScale: 1, expectedPlaceholder: PLACEHOLDER },
  { fontScale: 2, expectedPlaceholder: i18n.t('common.actions.search') },
])(
  'shows the placeholder $expectedPlaceholder at font scale $fontScale',
  ({ fontScale, expectedPlaceholder }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(<SearchField placeholder={PLACEHOLDER} value="" onSearch={jest.fn()} />);

    expect(screen.getByLabelText(PLACEHOLDER)).toHaveProp('placeholder', expectedPlaceholder);
  },
);
