import type { Schemas } from '@/api/types';
import { apiServer, http } from '@/dev/testing/api-server';
import type { Sanction } from '@/repositories/moderation-repository';

export function createSanction(overrides: Partial<Sanction> = {}): Sanction {
  return {
    id: 'sanction-1',
    item_id: 'item-1',
    kind: 'job',
    title: 'إدخال بيانات منتجات',
    text: 'الدفع بتحويل مباشر.',
    reason: 'طلب الدفع خارج المنصة.',
    includes_suspension: false,
    content_restored_at: null,
    suspension_lifted_at: null,
    created_at: '2027-01-10T09:00:00Z',
    appeal_ticket_id: null,
    reversals: ['restore_content'],
    ...overrides,
  };
}

export function serveBlockState(overrides: Partial<Schemas['BlockState']>): void {
  const state = { is_blocked: false, has_running_contract: false, ...overrides };
  apiServer.use(http.get('/blocks/{user_id}', ({ response }) => response(200).json(state)));
}

export function serveCaseSanctions(sanctions: Sanction[]): void {
  apiServer.use(
    http.get('/agent/cases/{case_id}/sanctions', ({ response }) => response(200).json(sanctions)),
  );
}
