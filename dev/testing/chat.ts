import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import type { Chat } from '@/repositories/chat-repository';
import type { Message } from '@/repositories/message-repository';

export const CHAT_ID = 'chat-1';
const PEER_ID = 'user-2';

export function createMessage(seq: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    chat_id: CHAT_ID,
    seq,
    sender_id: PEER_ID,
    client_id: `client-${seq}`,
    text: `رسالة ${seq}`,
    attachment: null,
    event: null,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function createMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => createMessage(index + 1));
}

export function createChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: CHAT_ID,
    proposal_id: 'proposal-1',
    contract_id: null,
    job_id: 'job-1',
    job_title: 'متجر إلكتروني للعطور',
    peer: { id: PEER_ID, name: 'عمر الشامي', country: 'SA', avatar_url: '', is_verified: false },
    peer_role: 'employer',
    escrow_amount: null,
    currency: 'SAR',
    can_send: true,
    revision: 0,
    last_message: null,
    read_seq: 0,
    peer_read_seq: 0,
    unread_count: 0,
    ...overrides,
  };
}

/** Serves `messages`, given oldest first, with the server's range and page rules. */
export function serveHistory(messages: Message[]): void {
  apiServer.use(
    http.get('/chats/{id}/messages', ({ query, response }) => {
      const afterSeq = Number(query.get('after_seq') ?? 0);
      const beforeSeq = Number(query.get('before_seq') ?? Infinity);
      const matches = messages.filter(({ seq }) => seq > afterSeq && seq < beforeSeq).reverse();
      const results = matches.slice(0, Number(query.get('page_size')));
      const next = results.length < matches.length ? 'http://api.test/next' : null;
      return response.untyped(createPageResponse(results, next));
    }),
  );
}
