import { getButton, getText } from '@/e2e/support/controls';
import { attachFiles, createPdf, createPng } from '@/e2e/support/files';
import { test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

test('attachments', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  const openImage = getButton(page, t('files.open', { name: 'Logo final.png' }));
  await attachFiles(page, t, [
    createPdf('عقد العمل (نسخة ٢).pdf'),
    createPng('Logo final.png'),
    { ...createPng('واجهة المحل.png'), buffer: Buffer.from('truncated') },
  ]);
  await getText(page, t('files.errors.invalid_image')).waitFor();
  await openImage.waitFor();
  // A request that is never answered keeps its row uploading.
  await page.route('**/files', () => undefined);
  await attachFiles(page, t, [
    createPdf('دليل الهوية البصرية الحالية لجميع فروع المقهى في الرياض.pdf'),
  ]);
  await getText(page, t('files.sizeHint', { limit: 50 })).scrollIntoViewIfNeeded();
  await capture(page, 'files-field');

  await openImage.click();
  await capture(page, 'files-viewer');
});

test('sources and a denied camera', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  await page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));
  await getButton(page, t('files.addFile')).click();
  await capture(page, 'files-sources');

  await getButton(page, t('files.sources.camera')).click();
  await getText(page, t('files.cameraDenied.message')).waitFor();
  await capture(page, 'files-camera-denied');
});
