import type { PickedFile } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';
import { ApiError, createErrorDetail } from '@/api/errors';
import { downloadFile, postForm, type UploadOptions } from '@/api/file-transfer';
import type { Schemas } from '@/api/types';
import { BYTES_PER_MEGABYTE, MAX_UPLOAD_MEGABYTES } from '@/constants/files';

export type Attachment = Schemas['Attachment'];

export async function uploadFile(file: PickedFile, options?: UploadOptions): Promise<Attachment> {
  // A phone reads the server's refusal only after it has sent the whole body.
  if ((file.size ?? 0) > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE) {
    const params = { limit_mb: MAX_UPLOAD_MEGABYTES };
    throw new ApiError(413, [{ ...createErrorDetail('file_too_large'), params }]);
  }
  const form = new FormData();
  form.append('name', file.name);
  await getAdapters().files.appendToForm(form, 'file', file);
  return postForm<Attachment>('/files', form, options);
}

/** Downloads a file from the API and offers to view, save or send it under its own name. */
export async function shareRemoteFile(
  file: Pick<Attachment, 'url' | 'name' | 'content_type'>,
): Promise<void> {
  const uri = await downloadFile(file.url, file.name);
  await getAdapters().files.shareFile({ uri, name: file.name, contentType: file.content_type });
}

export async function shareTextFile(file: { name: string; contentType: string; text: string }) {
  const { files } = getAdapters();
  const uri = await files.writeTextFile(file.name, file.text);
  await files.shareFile({ uri, name: file.name, contentType: file.contentType });
}
