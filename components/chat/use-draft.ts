import { draftsStore, getDraft } from '@/api/drafts';
import { useFocusedSnapshot } from '@/hooks/use-focused-snapshot';

/** The chat list beneath an open thread is unfocused, so a keystroke does not re-render it. */
export function useDraft(chatId: string): string {
  return useFocusedSnapshot(draftsStore.subscribe, () => getDraft(chatId));
}
