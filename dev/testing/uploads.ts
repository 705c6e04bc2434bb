import { waitFor } from '@testing-library/react-native';

type Progress = { loaded: number; total: number };

/** An XMLHttpRequest that the test completes, since msw cannot pause an upload midway. */
class UploadRequest {
  readonly upload: { onprogress?: (progress: Progress) => void } = {};
  readonly headers: Record<string, string> = {};
  status = 0;
  response: unknown = null;
  body?: FormData;
  isAborted = false;
  onload?: () => void;
  onerror?: () => void;
  onabort?: () => void;

  open = jest.fn();

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: FormData) {
    this.body = body;
  }

  abort() {
    this.isAborted = true;
    this.onabort?.();
  }

  respond(status: number, response: unknown) {
    Object.assign(this, { status, response });
    this.onload?.();
  }
}

/** Captures the uploads of each test in the file. The result waits for the upload at `index`. */
export function interceptUploads(): (index?: number) => Promise<UploadRequest> {
  const requests: UploadRequest[] = [];

  beforeEach(() => {
    requests.length = 0;
    const createRequest = jest.fn(() => requests[requests.push(new UploadRequest()) - 1]);
    Object.defineProperty(globalThis, 'XMLHttpRequest', {
      value: createRequest,
      configurable: true,
    });
  });

  return (index = 0) =>
    waitFor(() => {
      const request = requests[index];
      if (!request) throw new Error(`No upload has started at index ${index}.`);
      return request;
    });
}
