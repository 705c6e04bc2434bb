import { getAdapters } from '@/adapters/registry';
import { translateErasedTexts } from '@/api/erased-texts';
import { ApiError, createErrorDetail, createTransportError } from '@/api/errors';
import type { Schemas } from '@/api/types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves a path such as an attachment's `url` against the API's address. */
export function getApiUrl(path: string): string {
  return `${getAdapters().apiUrl}${path}`;
}

/** The client is created on import, before the entry point supplies the API's address. */
export class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, options?: RequestInit) {
    super(getApiUrl(String(path)), options);
  }
}

export async function sendRequest(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch {
    throw createTransportError(
      controller.signal.aborted ? 'request_timeout' : 'network_unreachable',
    );
  } finally {
    clearTimeout(timeout);
  }
}

type Reply<Data> = {
  data?: Data;
  error?: Partial<Schemas['ErrorReply']>;
  response: Response;
};

/** Returns the reply's data, or throws its ApiError. */
export async function unwrapReply<Data>(pendingReply: Promise<Reply<Data>>): Promise<Data> {
  const { data, error, response } = await pendingReply;
  // A proxy's error page has no `errors`.
  if (!response.ok)
    throw new ApiError(response.status, error?.errors ?? [createErrorDetail('error')]);
  translateErasedTexts(data);
  // `data` is undefined only for a reply without a body, whose `Data` is undefined too.
  return data as Data;
}
