import { act, screen, userEvent } from '@testing-library/react-native';

import { ImageViewer } from '@/components/files/image-viewer';
import { ZoomView } from '@/components/files/zoom-view';
import { createAttachment } from '@/dev/testing/files';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const GALLERY = [1, 2, 3].map((number) => createAttachment({ url: `/files/file-${number}` }));

function renderViewer(imageNumber: number) {
  const image = GALLERY[imageNumber - 1] ?? null;
  renderScreen(<ImageViewer image={image} gallery={GALLERY} onClose={jest.fn()} />);
}

function getThumbnail(number: number) {
  const name = i18n.t('files.imagePosition', { number, total: GALLERY.length });
  return screen.getByRole('tab', { name });
}

it.each([
  [2, 'right', 3],
  [2, 'left', 1],
  [3, 'right', 3],
  [1, 'left', 1],
])('in Arabic, image %d swiped %s shows image %d', (imageNumber, direction, expectedNumber) => {
  renderViewer(imageNumber);

  act(() => screen.UNSAFE_getByType(ZoomView).props.onSwipe(direction));

  expect(getThumbnail(expectedNumber)).toBeSelected();
});

it('shows the image of a pressed thumbnail', async () => {
  renderViewer(1);

  await userEvent.press(getThumbnail(3));

  expect(getThumbnail(3)).toBeSelected();
});
