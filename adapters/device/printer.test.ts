import { moveAsync } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '@/adapters/device/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  makeDirectoryAsync: jest.fn(),
  moveAsync: jest.fn(),
}));

const PAGE = { html: '<p>فاتورة</p>', name: 'INV-000001.pdf' };
const PRINTED_URI = 'file:///cache/Print/random.pdf';

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
});

it('prints the page on A4', async () => {
  await printer.sharePdf(PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: PAGE.html, width: 595, height: 842 });
});

it('shares the printed file under the given name', async () => {
  await printer.sharePdf(PAGE);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(moveAsync).toHaveBeenLastCalledWith({ from: PRINTED_URI, to: uri });
  expect(uri).toMatch(/\/INV-000001\.pdf$/);
  expect(options?.mimeType).toBe('application/pdf');
});
