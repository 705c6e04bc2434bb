import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getAdapters } from '@/adapters/registry';
import { AttachmentList } from '@/components/files/attachment-list';
import { formatFileDetails } from '@/components/files/file-details';
import { apiServer, http } from '@/dev/testing/api-server';
import { createAttachment } from '@/dev/testing/files';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const DOCUMENT = createAttachment({ name: 'عقد' });
const PHOTO = createAttachment({ name: 'شعار', thumbnail_url: '/files/file-1?variant=thumbnail' });

function openAttachment(name: string) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t('files.open', { name }) }));
}

it('opens a document in the system sheet', async () => {
  renderScreen(<AttachmentList attachments={[DOCUMENT]} />);

  openAttachment(DOCUMENT.name);

  await waitFor(() => expect(getAdapters().files.shareFile).toHaveBeenCalledTimes(1));
});

it('reports a download that lost the network', async () => {
  jest.mocked(getAdapters().files.downloadFile).mockRejectedValue(new Error('offline'));
  renderScreen(<AttachmentList attachments={[DOCUMENT]} />);

  openAttachment(DOCUMENT.name);

  expect(await screen.findByText(i18n.t('common.errors.network_unreachable'))).toBeOnTheScreen();
});

it('opens an image in the viewer', () => {
  renderScreen(<AttachmentList attachments={[PHOTO]} />);

  openAttachment(PHOTO.name);

  expect(screen.getByRole('button', { name: i18n.t('files.share') })).toBeOnTheScreen();
});

it('loads a failed thumbnail again with a renewed token', async () => {
  apiServer.use(
    http.post('/auth/refresh', ({ response }) =>
      response(200).json({ access: 'new-access', refresh: 'new-refresh' }),
    ),
  );
  renderScreen(<AttachmentList attachments={[PHOTO]} />);

  await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');

  const { headers } = screen.UNSAFE_getByType(Image).props.source;
  expect(headers).toEqual({ Authorization: 'Bearer new-access' });
});

it.each([
  ['SCAN.PDF', 2_500_000, 'PDF · 2.4 MB'],
  ['عقد العمل (نسخة ٢).docx', 10, 'DOCX · 1 KB'],
  ['README', 3 * 1024 * 1024, '3 MB'],
])('describes %s of %d bytes as %s', (name, size, expected) => {
  expect(formatFileDetails({ name, size })).toBe(expected);
});
