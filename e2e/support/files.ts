import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readFileSync } from 'node:fs';

import { getButton } from '@/e2e/support/controls';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export function createPdf(name: string): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
}

/** The app's icon, 1024 pixels a side. */
export function createPng(name: string): TestFile {
  return { name, mimeType: 'image/png', buffer: readFileSync('assets/images/icon.png') };
}

/**
 * Presses `trigger`, by default an attachments field's button, and picks `files` in its sheet.
 * It does not wait for the upload.
 */
export async function attachFiles(
  page: Page,
  t: TFunction,
  files: TestFile[],
  trigger: Locator = getButton(page, t('files.addFile')),
): Promise<void> {
  await trigger.click();
  const chooser = page.waitForEvent('filechooser');
  // The sheet's title differs between pickers, so its button is what identifies it.
  const sourceButton = getButton(page, t('files.sources.documents'));
  await sourceButton.click();
  await (await chooser).setFiles(files);
  await sourceButton.waitFor({ state: 'detached' });
}
