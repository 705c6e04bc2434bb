import { queryClient } from '@/api/query-client';
import { CHAT_ID, createMessage, createMessages, serveHistory } from '@/dev/testing/chat';
import {
  getHistoryQuery,
  loadOlderMessages,
  MESSAGE_PAGE_SIZE,
  receiveMessage,
  trimHistory,
} from '@/repositories/message-repository';

const query = { ...getHistoryQuery(CHAT_ID), staleTime: 0 };

function getCachedSeqs(): number[] | undefined {
  return queryClient.getQueryData(query.queryKey)?.map(({ seq }) => seq);
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function cacheMessages(...seqs: number[]) {
  queryClient.setQueryData(
    query.queryKey,
    seqs.map((seq) => createMessage(seq)),
  );
}

it('opens a long history at its last page', async () => {
  serveHistory(createMessages(120));

  await queryClient.fetchQuery(query);

  expect(getCachedSeqs()).toEqual(createRange(71, 120));
});

it('prepends the page before the oldest cached message', async () => {
  serveHistory(createMessages(120));
  await queryClient.fetchQuery(query);

  await loadOlderMessages(CHAT_ID);

  expect(getCachedSeqs()).toEqual(createRange(21, 120));
});

it('fills a gap and adds the messages after it', async () => {
  cacheMessages(1, 2, 5);
  serveHistory(createMessages(6));

  await queryClient.fetchQuery(query);

  expect(getCachedSeqs()).toEqual(createRange(1, 6));
});

it('restarts the history after missing more than a page', async () => {
  cacheMessages(1, 2);
  serveHistory(createMessages(120));

  await queryClient.fetchQuery(query);

  expect(getCachedSeqs()).toEqual(createRange(71, 120));
});

it('keeps a message that arrives during the first request', async () => {
  serveHistory(createMessages(2));
  const pendingFetch = queryClient.fetchQuery(query);

  receiveMessage(createMessage(3));
  await pendingFetch;

  expect(getCachedSeqs()).toEqual([1, 2, 3]);
});

it('orders and deduplicates received messages', () => {
  cacheMessages(1);

  [3, 2, 3].forEach((seq) => receiveMessage(createMessage(seq)));

  expect(getCachedSeqs()).toEqual([1, 2, 3]);
});

it('invalidates the history when a received message skips a number', () => {
  cacheMessages(1);

  receiveMessage(createMessage(3));

  expect(queryClient.getQueryState(query.queryKey)?.isInvalidated).toBe(true);
});

it('trims a history to its last page', () => {
  cacheMessages(...createRange(1, MESSAGE_PAGE_SIZE + 10));

  trimHistory(CHAT_ID);

  expect(getCachedSeqs()).toEqual(createRange(11, MESSAGE_PAGE_SIZE + 10));
});
