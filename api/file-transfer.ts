// fetch reports no upload progress and holds a download in memory, so files bypass the typed client.
import { getAdapters } from '@/adapters/registry';
import { sendWithSession, type RequestHeaders } from '@/api/client';
import { ApiError, createErrorDetail, createTransportError } from '@/api/errors';
import { getApiUrl } from '@/api/transport';

// A large file on a weak network takes minutes, so only a stalled upload times out.
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

// A refused download's body is on disk, so its status alone names the error.
const DOWNLOAD_ERROR_CODES: Record<number, string> = { 404: 'not_found', 429: 'throttled' };

export type UploadOptions = {
  /** Receives the share of the body that was sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

function sendForm(path: string, form: FormData, headers: RequestHeaders, options: UploadOptions) {
  const request = new XMLHttpRequest();
  const abortRequest = () => request.abort();
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimeout() {
    clearTimeout(stallTimeout);
    stallTimeout = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
  }

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    request.onload = () => resolve(request);
    request.onerror = () => reject(createTransportError('network_unreachable'));
    request.ontimeout = () => reject(createTransportError('request_timeout'));
    request.onabort = request.ontimeout;
    request.upload.onprogress = ({ loaded, total }) => {
      restartStallTimeout();
      if (total > 0) options.onProgress?.(loaded / total);
    };
    request.open('POST', getApiUrl(path));
    request.responseType = 'json';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    options.signal?.addEventListener('abort', abortRequest);
    restartStallTimeout();
    request.send(form);
    // The signal can have fired while the access token was being renewed.
    if (options.signal?.aborted) abortRequest();
  }).finally(() => clearTimeout(stallTimeout));
}

/** Posts multipart data and returns the reply's body, or throws its ApiError. */
export async function postForm<Data>(
  path: string,
  form: FormData,
  options: UploadOptions = {},
): Promise<Data> {
  const { status, response } = await sendWithSession((headers) =>
    sendForm(path, form, headers, options),
  );
  if (status >= 400) throw new ApiError(status, response?.errors ?? [createErrorDetail('error')]);
  return response;
}

/** Saves the file at an API path under `name`, and returns its local URI. */
export async function downloadFile(path: string, name: string): Promise<string> {
  const { status, uri } = await sendWithSession((headers) =>
    getAdapters()
      .files.downloadFile({ url: getApiUrl(path), headers, name })
      .catch(() => Promise.reject(createTransportError('network_unreachable'))),
  );
  if (status === 200) return uri;
  throw new ApiError(status, [createErrorDetail(DOWNLOAD_ERROR_CODES[status] ?? 'error')]);
}
