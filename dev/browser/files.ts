import type { FileAdapter, PickedFile } from '@/adapters/files';

function convertFile(file: File): PickedFile {
  const { name, type, size } = file;
  return { uri: URL.createObjectURL(file), name, contentType: type, size };
}

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), options, { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], convertFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const files: FileAdapter = {
  async pickFiles(source, { maxCount, imagesOnly }) {
    const isCameraDenied = localStorage.getItem('dev.cameraPermission') === 'denied';
    if (source === 'camera' && isCameraDenied) return 'denied';
    const accept = source === 'documents' && !imagesOnly ? '' : 'image/*,.heic';
    return chooseFiles({ accept, multiple: maxCount > 1 });
  },
  async appendToForm(form, fieldName, { uri, name }) {
    form.append(fieldName, await (await fetch(uri)).blob(), name);
  },
  async downloadFile({ url, headers }) {
    const response = await fetch(url, { headers });
    return { status: response.status, uri: URL.createObjectURL(await response.blob()) };
  },
  writeTextFile: async (name, text) => URL.createObjectURL(new File([text], name)),
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  clearCache: async () => undefined,
};
