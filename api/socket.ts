import { focusManager, onlineManager } from '@tanstack/react-query';

import { renewAccessToken } from '@/api/client';
import { sessionStore } from '@/api/session';
import { getApiUrl, REQUEST_TIMEOUT_MS } from '@/api/transport';
import type { Schemas } from '@/api/types';
import { getBackoffDelay } from '@/utils/backoff';
import { createStore } from '@/utils/store';

export type ClientEvents = Schemas['ClientEvents'];
export type ServerEvents = Schemas['ServerEvents'];
export type ServerFrame = {
  [Event in keyof ServerEvents]: { event: Event; data: ServerEvents[Event] };
}[keyof ServerEvents];

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** True from the server's `session.ready` until the connection ends. */
export const isSocketReadyStore = createStore(false);

const frameListeners = new Set<(frame: ServerFrame) => void>();
let isStarted = false;
let connection: WebSocket | null = null;
let failureCount = 0;
// The one pending step: a reconnect, a heartbeat or the deadline of a reply.
let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleStep(step: () => void, delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(step, delayMs);
}

function closeConnection(): void {
  clearTimeout(timer);
  if (connection) {
    connection.onopen = connection.onmessage = connection.onclose = null;
    connection.close();
  }
  connection = null;
  isSocketReadyStore.setState(false);
}

export function reconnectSocket(): void {
  closeConnection();
  scheduleStep(openConnection, getBackoffDelay(failureCount++));
}

// A mobile connection can fail without a close event, so an idle one is probed.
function sendHeartbeat(): void {
  sendFrame('ping', {});
  scheduleStep(reconnectSocket, REQUEST_TIMEOUT_MS);
}

function receiveFrame(frame: ServerFrame): void {
  scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  if (frame.event === 'session.ready') {
    failureCount = 0;
    isSocketReadyStore.setState(true);
  }
  frameListeners.forEach((listener) => listener(frame));
}

function openConnection(): void {
  closeConnection();
  const token = sessionStore.getState()?.access;
  if (!isStarted || !token || !onlineManager.isOnline()) return;

  const socket = new WebSocket(getApiUrl('/socket').replace(/^http/, 'ws'));
  // A token in the URL would reach proxies' logs.
  socket.onopen = () => socket.send(JSON.stringify({ event: 'session.start', data: { token } }));
  socket.onmessage = ({ data }) => receiveFrame(JSON.parse(data));
  socket.onclose = async ({ code }) => {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      isSocketReadyStore.setState(false);
      // After a failed renewal the next connection is refused too, and renews again.
      await renewAccessToken(token).catch(() => null);
    }
    if (connection === socket) reconnectSocket();
  };
  connection = socket;
  scheduleStep(reconnectSocket, REQUEST_TIMEOUT_MS);
}

function handleFocusChange(isFocused: boolean): void {
  if (!isFocused) return;
  if (isSocketReadyStore.getState()) sendHeartbeat();
  else openConnection();
}

/** Keeps one connection open for the session. Returns the function that ends it. */
export function startSocket(): () => void {
  isStarted = true;
  failureCount = 0;
  const subscriptions = [
    onlineManager.subscribe(openConnection),
    focusManager.subscribe(handleFocusChange),
  ];
  openConnection();
  return () => {
    isStarted = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeConnection();
  };
}

/** Drops the frame while the socket is not ready. Messages go through the outbox instead. */
export function sendFrame<Event extends keyof ClientEvents>(
  event: Event,
  data: ClientEvents[Event],
): void {
  if (isSocketReadyStore.getState()) connection?.send(JSON.stringify({ event, data }));
}

export function subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}
