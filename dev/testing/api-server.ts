import { HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { createOpenApiHttp } from 'openapi-msw';

import type { ErrorDetail } from '@/api/errors';
import type { paths } from '@/api/schema';

export const TEST_API_URL = 'http://api.test';

export const http = createOpenApiHttp<paths>({ baseUrl: TEST_API_URL });

/** The in-memory API. A test adds routes with `apiServer.use(http.get('/jobs', ...))`. */
export const apiServer = setupServer(
  // Cards, feeds and menus on many screens read these.
  http.get('/saved/ids', ({ response }) => response(200).json({ jobs: [], freelancers: [] })),
  http.get('/saved-searches', ({ response }) => response(200).json([])),
  http.get('/blocks/{user_id}', ({ response }) =>
    response(200).json({ is_blocked: false, has_running_contract: false }),
  ),
);

export function createErrorResponse(status: number, code: string, detail?: Partial<ErrorDetail>) {
  const errors = [{ code, detail: '', attr: null, params: {}, ...detail }];
  return HttpResponse.json({ type: 'client_error', errors }, { status });
}

export function createPageResponse<Item>(results: Item[], next: string | null = null) {
  return HttpResponse.json({ next, results });
}
