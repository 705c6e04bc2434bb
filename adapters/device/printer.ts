import { moveAsync } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';

import { createFileUri, files } from '@/adapters/device/files';
import type { Printer } from '@/adapters/types';

// In points. The library's default is US Letter.
const A4_SIZE = { width: 595, height: 842 };

export const printer: Printer = {
  async sharePdf({ html, name }) {
    const printedFile = await printToFileAsync({ html, ...A4_SIZE });
    // The printed file has a random name, and lies outside the cache that signing out clears.
    const uri = await createFileUri(name);
    await moveAsync({ from: printedFile.uri, to: uri });
    await files.shareFile({ uri, name, contentType: 'application/pdf' });
  },
};
