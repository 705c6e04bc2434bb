import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { signInUser } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';

it.each([
  [true, 'memory'],
  [false, 'memory-disk'],
])('with is_agent %s, caches an image in %s', (isAgent, expected) => {
  signInUser(createUser({ is_agent: isAgent }));

  render(<AuthenticatedImage path="/files/file-1" />);

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe(expected);
});
