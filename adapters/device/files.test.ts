import { getDocumentAsync } from 'expo-document-picker';
import { deleteAsync, downloadAsync } from 'expo-file-system/legacy';
import * as ImagePicker from 'expo-image-picker';

import { files } from '@/adapters/device/files';

jest.mock('expo-document-picker');
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker');
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { FOREGROUND: 1 },
  makeDirectoryAsync: jest.fn(),
  downloadAsync: jest.fn(),
  deleteAsync: jest.fn(),
}));

const OPTIONS = { maxCount: 3, imagesOnly: false };
const CANCELLED = { canceled: true, assets: null } as const;

beforeEach(() => jest.clearAllMocks());

it('asks the photo picker for the compatible form and the remaining count', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED);

  await files.pickFiles('photos', OPTIONS);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', selectionLimit: 3 }),
  );
});

it('gives a name and a type to a photo that has neither', async () => {
  const assets = [{ uri: 'file:///picker/1.jpg', width: 1, height: 1 }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  const pickedFiles = await files.pickFiles('photos', OPTIONS);

  expect(pickedFiles).toMatchObject([{ name: '1.jpg', contentType: 'application/octet-stream' }]);
});

it('returns no files when the document picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  expect(await files.pickFiles('documents', OPTIONS)).toEqual([]);
});

it('reports a denied camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
    expires: 'never',
    status: ImagePicker.PermissionStatus.DENIED,
  });

  expect(await files.pickFiles('camera', OPTIONS)).toBe('denied');
});

it.each(['عقد العمل (نسخة ٢).pdf', '50% [final] #2?.zip'])(
  'saves %s under its name',
  async (name) => {
    await files.downloadFile({ url: 'http://api.test/files/1', headers: {}, name });

    const { pathname } = new URL(jest.mocked(downloadAsync).mock.lastCall?.[1] ?? '');
    expect(decodeURIComponent(pathname).split('/').pop()).toBe(name);
  },
);

it.each(['shared-files', 'ImagePicker', 'DocumentPicker'])('clears the %s cache', async (name) => {
  await files.clearCache();

  expect(deleteAsync).toHaveBeenCalledWith(`file:///cache/${name}/`, { idempotent: true });
});
