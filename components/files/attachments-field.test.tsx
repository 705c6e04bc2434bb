import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PickedFile } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';
import { createErrorDetail } from '@/api/errors';
import { AttachmentsField } from '@/components/files/attachments-field';
import { Form, SubmitButton } from '@/components/ui/form';
import { createAttachment, createPickedFile } from '@/dev/testing/files';
import { renderScreen } from '@/dev/testing/render';
import { interceptUploads } from '@/dev/testing/uploads';
import { i18n } from '@/i18n';
import type { Attachment } from '@/repositories/file-repository';

const getUpload = interceptUploads();

function renderField(attachments: Attachment[] = []) {
  const onSubmit = jest.fn();
  renderScreen(
    <Form initialValues={{ attachments }} onSubmit={onSubmit}>
      <AttachmentsField name="attachments" label="المرفقات" maxCount={2} />
      <SubmitButton label="إرسال" />
    </Form>,
  );
  return onSubmit;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pickFiles(result: PickedFile[] | 'denied') {
  jest.mocked(getAdapters().files.pickFiles).mockResolvedValue(result);
  await pressButton(i18n.t('files.addFile'));
  await pressButton(i18n.t('files.sources.camera'));
}

it('keeps both of two uploads that finish together', async () => {
  const onSubmit = renderField();
  const attachments = [createAttachment({ id: 'a' }), createAttachment({ id: 'b' })];
  await pickFiles([createPickedFile('a.pdf'), createPickedFile('b.pdf')]);
  const uploads = [await getUpload(0), await getUpload(1)];

  await act(async () =>
    uploads.forEach((upload, index) => upload.respond(201, attachments[index])),
  );
  await pressButton('إرسال');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ attachments }));
});

it('shows upload progress', async () => {
  renderField();
  await pickFiles([createPickedFile()]);
  const upload = await getUpload();

  act(() => upload.upload.onprogress?.({ loaded: 2, total: 5 }));

  expect(screen.getByRole('progressbar')).toHaveAccessibleName(
    i18n.t('files.uploading', { percent: 40 }),
  );
});

it('blocks submission while an upload is unfinished', async () => {
  const onSubmit = renderField();
  await pickFiles([createPickedFile()]);

  await pressButton('إرسال');

  expect(await screen.findByText(i18n.t('files.unfinishedUploads'))).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('clears the blocking error when the upload finishes', async () => {
  renderField();
  await pickFiles([createPickedFile()]);
  const upload = await getUpload();
  await pressButton('إرسال');

  await act(async () => upload.respond(201, createAttachment()));

  expect(screen.queryByText(i18n.t('files.unfinishedUploads'))).toBeNull();
});

it('retries an upload that lost the network', async () => {
  renderField();
  await pickFiles([createPickedFile()]);
  const upload = await getUpload(0);
  await act(async () => upload.onerror?.());

  await pressButton(i18n.t('common.actions.retry'));
  const retry = await getUpload(1);
  await act(async () => retry.respond(201, createAttachment()));

  expect(screen.getByText('PDF · 2.4 MB')).toBeOnTheScreen();
});

it('names the cause of a refusal and offers no retry', async () => {
  renderField();
  await pickFiles([createPickedFile()]);
  const upload = await getUpload();

  await act(async () => upload.respond(400, { errors: [createErrorDetail('invalid_image')] }));

  expect(screen.getByText(i18n.t('files.errors.invalid_image'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: i18n.t('common.actions.retry') })).toBeNull();
});

it('cancels the request of a removed upload', async () => {
  renderField();
  await pickFiles([createPickedFile('عقد')]);
  const upload = await getUpload();

  await pressButton(i18n.t('common.actions.remove', { name: 'عقد' }));

  expect(upload.isAborted).toBe(true);
});

it('removes an uploaded attachment from the value', async () => {
  const onSubmit = renderField([createAttachment({ name: 'عقد' })]);

  await pressButton(i18n.t('common.actions.remove', { name: 'عقد' }));
  await pressButton('إرسال');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ attachments: [] }));
});

it('says that files past the limit were skipped', async () => {
  renderField([createAttachment()]);

  await pickFiles([createPickedFile('a.pdf'), createPickedFile('b.pdf')]);

  expect(await screen.findByText(i18n.t('files.skippedFiles', { limit: 2 }))).toBeOnTheScreen();
  expect(XMLHttpRequest).toHaveBeenCalledTimes(1);
});

it('explains a denied camera', async () => {
  renderField();

  await pickFiles('denied');

  expect(await screen.findByText(i18n.t('files.cameraDenied.message'))).toBeOnTheScreen();
});
