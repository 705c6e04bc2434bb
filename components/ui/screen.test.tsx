import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SIZES } from '@/constants/theme';
import { renderScreen } from '@/dev/testing/render';

const WINDOW_HEIGHT = Dimensions.get('window').height;

function renderFooter(height: number) {
  renderScreen(
    <Screen>
      <ScrollBody />
      <Footer />
    </Screen>,
  );
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height } } });
}

function countViews(props: object): number {
  return screen.UNSAFE_queryAllByProps(props).length;
}

it('keeps the focused input above a short footer, which follows the keyboard', () => {
  renderFooter(76);

  expect(countViews({ bottomOffset: 76 + SIZES.row })).toBeGreaterThan(0);
});

it('leaves a tall footer behind the keyboard', () => {
  renderFooter(WINDOW_HEIGHT / 3);

  expect(countViews({ bottomOffset: SIZES.row })).toBeGreaterThan(0);
});

it('limits a footer to half of the window', () => {
  renderFooter(WINDOW_HEIGHT);

  expect(screen.getByTestId('footer')).toHaveStyle({ maxHeight: WINDOW_HEIGHT / 2 });
});
