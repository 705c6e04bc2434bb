import { render, screen } from '@testing-library/react-native';

import { Stars } from '@/components/reviews/stars';
import { Icon } from '@/components/ui/icon';

it.each([
  { value: 3.2, expectedNames: ['star', 'star', 'star', 'star-outline', 'star-outline'] },
  { value: 3.5, expectedNames: ['star', 'star', 'star', 'star-half', 'star-outline'] },
  { value: 4.8, expectedNames: ['star', 'star', 'star', 'star', 'star'] },
])('rounds $value to the nearest half star', ({ value, expectedNames }) => {
  render(<Stars value={value} />);

  expect(screen.UNSAFE_getAllByType(Icon).map(({ props }) => props.name)).toEqual(expectedNames);
});
