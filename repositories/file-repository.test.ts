import { getAdapters } from '@/adapters/registry';
import { UPLOAD_STALL_TIMEOUT_MS } from '@/api/file-transfer';
import { apiServer, http, TEST_API_URL } from '@/dev/testing/api-server';
import { createAttachment, createPickedFile } from '@/dev/testing/files';
import { signInUser } from '@/dev/testing/render';
import { interceptUploads } from '@/dev/testing/uploads';
import { shareRemoteFile, shareTextFile, uploadFile } from '@/repositories/file-repository';

const getUpload = interceptUploads();

beforeEach(() => {
  signInUser();
  apiServer.use(
    http.post('/auth/refresh', ({ response }) =>
      response(200).json({ access: 'new-access', refresh: 'new-refresh' }),
    ),
  );
});

describe('uploadFile', () => {
  it('sends the display name as its own field', async () => {
    const upload = uploadFile(createPickedFile('عقد العمل (نسخة ٢).pdf'));

    const request = await getUpload();
    request.respond(201, createAttachment());
    await upload;

    expect(request.body?.getAll('name')).toEqual(['عقد العمل (نسخة ٢).pdf']);
  });

  it('sends again with a renewed token after a 401', async () => {
    const upload = uploadFile(createPickedFile());

    (await getUpload(0)).respond(401, null);
    const retry = await getUpload(1);
    retry.respond(201, createAttachment());

    await expect(upload).resolves.toEqual(createAttachment());
    expect(retry.headers.Authorization).toBe('Bearer new-access');
  });

  it('refuses an oversized file without sending it', async () => {
    const upload = uploadFile(createPickedFile('video.mp4', 50 * 1024 * 1024 + 1));

    await expect(upload).rejects.toMatchObject({ code: 'file_too_large' });
    expect(XMLHttpRequest).not.toHaveBeenCalled();
  });

  it("reports a proxy's error page as a general error", async () => {
    const upload = uploadFile(createPickedFile());

    (await getUpload()).respond(502, null);

    await expect(upload).rejects.toMatchObject({ status: 502, code: 'error' });
  });

  it('times out when it stalls', async () => {
    jest.useFakeTimers();
    const upload = uploadFile(createPickedFile());
    await getUpload();

    jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS);

    await expect(upload).rejects.toMatchObject({ code: 'request_timeout' });
  });

  it('outlasts the timeout while it makes progress', async () => {
    jest.useFakeTimers();
    const upload = uploadFile(createPickedFile());
    const request = await getUpload();

    for (const loaded of [1, 2, 3]) {
      jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS / 2);
      request.upload.onprogress?.({ loaded, total: 3 });
    }
    request.respond(201, createAttachment());

    await expect(upload).resolves.toEqual(createAttachment());
  });
});

describe('shareRemoteFile', () => {
  it('shares the download under its own name', async () => {
    await shareRemoteFile(createAttachment({ name: 'عقد.pdf' }));

    expect(getAdapters().files.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/عقد.pdf',
      name: 'عقد.pdf',
      contentType: 'application/pdf',
    });
  });

  it('downloads again with a renewed token after a 401', async () => {
    const downloadFile = jest.mocked(getAdapters().files.downloadFile);
    downloadFile.mockResolvedValueOnce({ status: 401, uri: 'file:///error' });

    await shareRemoteFile(createAttachment({ name: 'a.pdf' }));

    expect(downloadFile).toHaveBeenLastCalledWith({
      url: `${TEST_API_URL}/files/file-1`,
      headers: { Authorization: 'Bearer new-access' },
      name: 'a.pdf',
    });
  });

  it('never shares an error reply as the file', async () => {
    const { files } = getAdapters();
    jest.mocked(files.downloadFile).mockResolvedValue({ status: 404, uri: 'file:///error' });

    await expect(shareRemoteFile(createAttachment())).rejects.toMatchObject({ code: 'not_found' });
    expect(files.shareFile).not.toHaveBeenCalled();
  });
});

it('shares generated text as a named file', async () => {
  await shareTextFile({ name: 'data.json', contentType: 'application/json', text: '{}' });

  expect(getAdapters().files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///cache/data.json' }),
  );
});
