import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { TrailingRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

function getFlexBasis(text: string) {
  let element = screen.getByText(text).parent;
  while (element && !StyleSheet.flatten(element.props.style)?.flexBasis) element = element.parent;
  return StyleSheet.flatten(element?.props.style)?.flexBasis;
}

it.each([
  { fontScale: 1, expectedBasis: '45%' },
  { fontScale: 1.5, expectedBasis: '67.5%' },
  { fontScale: 3, expectedBasis: '75%' },
])(
  'reserves $expectedBasis of a row for its title at font scale $fontScale',
  ({ fontScale, expectedBasis }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(
      <TrailingRow trailing={<Text>300</Text>}>
        <Text>الشعار</Text>
      </TrailingRow>,
    );

    expect(getFlexBasis('الشعار')).toBe(expectedBasis);
  },
);
