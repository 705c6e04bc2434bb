import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PickedFile } from '@/adapters/files';
import { ApiError, createErrorDetail, isRetryableError, type ErrorDetail } from '@/api/errors';
import type { UploadOptions } from '@/api/file-transfer';
import { deliverMessage } from '@/api/message-delivery';
import { isSocketReadyStore } from '@/api/socket';
import { persistUserEntries } from '@/api/user-storage';
import { getBackoffDelay } from '@/utils/backoff';
import { createStore } from '@/utils/store';

export type OutboxEntry = {
  clientId: string;
  chatId: string;
  createdAt: string;
  text: string;
  file: PickedFile | null;
  /** Set once `file` is uploaded, so that a retry does not upload it again. */
  fileId: string | null;
  /** Set by a final failure. The entry then waits for the user to retry or discard it. */
  failure: ErrorDetail | null;
};

type FileUploader = (file: PickedFile, options: UploadOptions) => Promise<{ id: string }>;

const STORAGE_KEY = 'outbox';
// An unreadable local file fails like a network error, and must not block its chat indefinitely.
export const MAX_UPLOAD_ATTEMPT_COUNT = 5;

/** Unsent messages of all chats, oldest first. */
export const outboxStore = createStore<OutboxEntry[]>([]);
/** The uploaded fraction of a file, from 0 to 1, by its entry's `clientId`. */
export const uploadProgressStore = createStore<Record<string, number>>({});

const sendingChatIds = new Set<string>();
const uploadControllers = new Map<string, AbortController>();

function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  outboxStore.setState(
    outboxStore
      .getState()
      .map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
  );
}

function findNextEntry(chatId: string): OutboxEntry | undefined {
  if (!isSocketReadyStore.getState()) return undefined;
  return outboxStore.getState().find((entry) => entry.chatId === chatId && !entry.failure);
}

function setUploadProgress(clientId: string, fraction: number): void {
  uploadProgressStore.setState({ ...uploadProgressStore.getState(), [clientId]: fraction });
}

async function uploadEntryFile(clientId: string, file: PickedFile, uploadFile: FileUploader) {
  const controller = new AbortController();
  uploadControllers.set(clientId, controller);
  try {
    const { id } = await uploadFile(file, {
      signal: controller.signal,
      onProgress: (fraction) => setUploadProgress(clientId, fraction),
    });
    updateEntry(clientId, { fileId: id });
  } finally {
    uploadControllers.delete(clientId);
    setUploadProgress(clientId, 0);
  }
}

async function deliverEntry({ chatId, clientId, text, fileId }: OutboxEntry): Promise<void> {
  await deliverMessage({ chat_id: chatId, client_id: clientId, text, file_id: fileId });
  removeEntry(clientId);
}

function getFailure(error: unknown): ErrorDetail {
  return (error instanceof ApiError && error.details[0]) || createErrorDetail('error');
}

/** Sends one chat's entries one at a time, which keeps their order. */
async function sendChatEntries(chatId: string, uploadFile: FileUploader): Promise<void> {
  if (sendingChatIds.has(chatId)) return;
  sendingChatIds.add(chatId);
  let failureCount = 0;
  for (let entry = findNextEntry(chatId); entry; entry = findNextEntry(chatId)) {
    const pendingFile = entry.fileId ? null : entry.file;
    try {
      if (pendingFile) await uploadEntryFile(entry.clientId, pendingFile, uploadFile);
      else await deliverEntry(entry);
      failureCount = 0;
    } catch (error) {
      if (!isSocketReadyStore.getState()) break;
      failureCount += 1;
      const hasAttemptsLeft = !pendingFile || failureCount < MAX_UPLOAD_ATTEMPT_COUNT;
      if (isRetryableError(error) && hasAttemptsLeft) {
        await new Promise((resolve) => setTimeout(resolve, getBackoffDelay(failureCount)));
      } else {
        updateEntry(entry.clientId, { failure: getFailure(error) });
        failureCount = 0;
      }
    }
  }
  sendingChatIds.delete(chatId);
}

/**
 * Restores the user's unsent messages, discarding another user's, and sends them whenever the
 * socket is ready. Stopping keeps them in storage, so an ended session loses none.
 */
export function startOutbox(userId: string, uploadFile: FileUploader): () => void {
  let subscriptions: (() => void)[] = [];

  function sendEntries() {
    outboxStore.getState().forEach(({ chatId }) => void sendChatEntries(chatId, uploadFile));
  }

  // Sending starts after the restore, so that a new message does not precede a stored one.
  function startSending() {
    subscriptions = [outboxStore.subscribe(sendEntries), isSocketReadyStore.subscribe(sendEntries)];
    sendEntries();
  }

  const stopPersistence = persistUserEntries(outboxStore, {
    key: STORAGE_KEY,
    userId,
    onRestore: startSending,
  });
  return () => {
    stopPersistence();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    removeAllEntries();
  };
}

export function enqueueMessage(chatId: string, content: { text: string } | { file: PickedFile }) {
  const entry: OutboxEntry = {
    clientId: randomUUID(),
    chatId,
    createdAt: new Date().toISOString(),
    text: '',
    file: null,
    fileId: null,
    failure: null,
    ...content,
  };
  outboxStore.setState([...outboxStore.getState(), entry]);
}

/** The upload starts again, since the server deletes a file that stays unattached. */
export function retryEntry(clientId: string): void {
  updateEntry(clientId, { failure: null, fileId: null });
}

export function removeEntry(clientId: string): void {
  uploadControllers.get(clientId)?.abort();
  outboxStore.setState(outboxStore.getState().filter((entry) => entry.clientId !== clientId));
}

function removeAllEntries(): void {
  uploadControllers.forEach((controller) => controller.abort());
  outboxStore.setState([]);
}

/** For a sign-out, which the user confirms after a warning. */
export async function clearOutbox(): Promise<void> {
  removeAllEntries();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
