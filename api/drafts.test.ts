import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDraft, setDraft, startDraftPersistence } from '@/api/drafts';
import { CHAT_ID } from '@/dev/testing/chat';
import { signOut } from '@/repositories/auth-repository';

let stopPersistence: () => void;

async function restartPersistence(userId = 'user-1') {
  stopPersistence?.();
  stopPersistence = startDraftPersistence(userId);
  await new Promise(setImmediate);
}

beforeEach(async () => {
  await restartPersistence();
  setDraft(CHAT_ID, 'private');
});

afterEach(() => stopPersistence());

it('restores a draft after a restart', async () => {
  await restartPersistence();

  expect(getDraft(CHAT_ID)).toBe('private');
});

it('keeps a separate draft for each chat', () => {
  setDraft('chat-2', 'other');

  expect([getDraft(CHAT_ID), getDraft('chat-2')]).toEqual(['private', 'other']);
});

it("erases the previous user's drafts", async () => {
  await restartPersistence('user-2');

  expect(getDraft(CHAT_ID)).toBe('');
  expect(await AsyncStorage.getItem('drafts')).not.toContain('private');
});

it('erases the drafts at sign-out', async () => {
  await signOut();

  expect(await AsyncStorage.getItem('drafts')).toBeNull();
});
