import { sendFrame } from '@/api/socket';
import { createStore } from '@/utils/store';

export const TYPING_REPEAT_INTERVAL_MS = 3000;
// The peer's `typing.stop` is lost with their connection, so the indicator expires by itself.
export const TYPING_EXPIRY_MS = 2 * TYPING_REPEAT_INTERVAL_MS;

/** The ids of the chats whose peer is typing. */
export const typingChatIdsStore = createStore<ReadonlySet<string>>(new Set());

const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
const typingStartTimes = new Map<string, number>();

export function setPeerTyping(chatId: string, isTyping: boolean): void {
  clearTimeout(expiryTimers.get(chatId));
  expiryTimers.delete(chatId);
  if (isTyping) {
    const timer = setTimeout(() => setPeerTyping(chatId, false), TYPING_EXPIRY_MS);
    expiryTimers.set(chatId, timer);
  }
  typingChatIdsStore.setState(new Set(expiryTimers.keys()));
}

/** Call on each keystroke. It sends at most one frame per interval. */
export function reportTyping(chatId: string): void {
  if (Date.now() - (typingStartTimes.get(chatId) ?? 0) < TYPING_REPEAT_INTERVAL_MS) return;
  typingStartTimes.set(chatId, Date.now());
  sendFrame('typing.start', { chat_id: chatId });
}

export function reportTypingStop(chatId: string): void {
  if (typingStartTimes.delete(chatId)) sendFrame('typing.stop', { chat_id: chatId });
}
