import { startDraftPersistence } from '@/api/drafts';
import { startOutbox } from '@/api/outbox';
import { invalidateQueries, invalidateResources } from '@/api/query-client';
import { startSocket, subscribeToFrames, type ServerFrame } from '@/api/socket';
import { invalidateChat, invalidateChatList } from '@/repositories/chat-repository';
import { uploadFile } from '@/repositories/file-repository';
import { receiveMessage } from '@/repositories/message-repository';
import { setPeerTyping } from '@/repositories/typing-repository';

function applyFrame({ event, data }: ServerFrame, userId: string): void {
  switch (event) {
    case 'session.ready':
      // Events are not replayed, so anything can have changed while the socket was down.
      void invalidateQueries();
      break;
    case 'resource.changed':
      void invalidateResources(data.resources);
      break;
    case 'message.ack':
      receiveMessage(data);
      break;
    case 'message.new':
      receiveMessage(data);
      invalidateChatList();
      if (data.sender_id && data.sender_id !== userId) setPeerTyping(data.chat_id, false);
      break;
    case 'message.read':
      invalidateChat(data.chat_id);
      invalidateChatList();
      break;
    case 'typing.start':
    case 'typing.stop':
      setPeerTyping(data.chat_id, event === 'typing.start');
      break;
    case 'error':
      if (data.code === 'chat_closed') void invalidateResources(['chats']);
      break;
  }
}

/** Runs a session's socket, outbox and draft storage. Returns the function that stops them. */
export function startLiveUpdates(userId: string): () => void {
  const stopFunctions = [
    subscribeToFrames((frame) => applyFrame(frame, userId)),
    startOutbox(userId, uploadFile),
    startDraftPersistence(userId),
    startSocket(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
