import { router } from 'expo-router';

import type { ReportedKind } from '@/repositories/moderation-repository';

/** For a profile, `id` is the user's. */
export type ReportSubject = { kind: ReportedKind; id: string };

export function openReport(subject: ReportSubject): void {
  router.push({ pathname: '/report', params: subject });
}
