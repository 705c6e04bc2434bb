import AsyncStorage from '@react-native-async-storage/async-storage';

import { persistUserEntries } from '@/api/user-storage';
import { createStore } from '@/utils/store';

type Draft = { chatId: string; text: string };

const STORAGE_KEY = 'drafts';

/** The text in each chat's composer, oldest change first. */
export const draftsStore = createStore<Draft[]>([]);

export function getDraft(chatId: string): string {
  return draftsStore.getState().findLast((draft) => draft.chatId === chatId)?.text ?? '';
}

export function setDraft(chatId: string, text: string): void {
  const otherDrafts = draftsStore.getState().filter((draft) => draft.chatId !== chatId);
  draftsStore.setState(text ? [...otherDrafts, { chatId, text }] : otherDrafts);
}

/** Stopping keeps the drafts in storage, so an expired session loses none. */
export function startDraftPersistence(userId: string): () => void {
  const stopPersistence = persistUserEntries(draftsStore, { key: STORAGE_KEY, userId });
  return () => {
    stopPersistence();
    draftsStore.setState([]);
  };
}

export async function clearDrafts(): Promise<void> {
  draftsStore.setState([]);
  await AsyncStorage.removeItem(STORAGE_KEY);
}
