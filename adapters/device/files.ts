import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
// Only this API reports a download's status, which a token refresh needs.
import * as FileSystem from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter, PickedFile, PickOptions } from '@/adapters/files';

declare global {
  // React Native's FormData streams a part from its URI, which the DOM's types do not describe.
  interface FormData {
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

const CACHE_DIRECTORY = `${FileSystem.cacheDirectory}shared-files/`;
// The pickers leave a copy of every chosen file here, identity documents included.
const PICKER_DIRECTORIES = ['ImagePicker', 'DocumentPicker'].map(
  (name) => `${FileSystem.cacheDirectory}${name}/`,
);
// Android refuses a multipart file that has no content type.
const DEFAULT_CONTENT_TYPE = 'application/octet-stream';

function convertImages({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    contentType: mimeType ?? DEFAULT_CONTENT_TYPE,
    size: fileSize ?? null,
  }));
}

async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? convertImages(await ImagePicker.launchCameraAsync()) : 'denied';
}

// The system's photo picker runs outside the app, so it needs no permission.
async function pickPhotos({ maxCount }: PickOptions): Promise<PickedFile[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return convertImages(result);
}

async function pickDocuments({ maxCount, imagesOnly }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: maxCount > 1,
    type: imagesOnly ? 'image/*' : '*/*',
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    contentType: mimeType ?? DEFAULT_CONTENT_TYPE,
    size: size ?? null,
  }));
}

/** The share sheet shows the name on disk, so each file has a directory of its own. */
export async function createFileUri(name: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}${randomUUID()}/`;
  await FileSystem.makeDirectoryAsync(directory, { intermediates: true });
  return directory + encodeURIComponent(name);
}

const PICKERS = { camera: takePhoto, photos: pickPhotos, documents: pickDocuments };

export const files: FileAdapter = {
  pickFiles: (source, options) => PICKERS[source](options),
  async appendToForm(form, fieldName, { uri, name, contentType }) {
    form.append(fieldName, { uri, name, type: contentType });
  },
  async downloadFile({ url, headers, name }) {
    // An iOS background session never fails offline; it waits for the network.
    const sessionType = FileSystem.FileSystemSessionType.FOREGROUND;
    return FileSystem.downloadAsync(url, await createFileUri(name), { headers, sessionType });
  },
  async writeTextFile(name, text) {
    const uri = await createFileUri(name);
    await FileSystem.writeAsStringAsync(uri, text);
    return uri;
  },
  shareFile: ({ uri, name, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: name }),
  async clearCache() {
    await Promise.all([
      ...[CACHE_DIRECTORY, ...PICKER_DIRECTORIES].map((directory) =>
        FileSystem.deleteAsync(directory, { idempotent: true }),
      ),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  },
};
