import { act } from '@testing-library/react-native';

import type { ClientEvents, ServerFrame } from '@/api/socket';

type ClientFrame = {
  [Event in keyof ClientEvents]: { event: Event; data: ClientEvents[Event] };
}[keyof ClientEvents];

/** Stands in for the global WebSocket. A test plays the server through its methods. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  sentFrames: ClientFrame[] = [];

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  send(text: string): void {
    this.sentFrames.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  getSentMessages(): ClientEvents['message.send'][] {
    return this.sentFrames.flatMap(({ event, data }) => (event === 'message.send' ? [data] : []));
  }

  async acceptSession(): Promise<void> {
    this.onopen?.();
    await this.emitFrame({ event: 'session.ready', data: {} });
  }

  async emitFrame(frame: ServerFrame): Promise<void> {
    await act(async () => this.onmessage?.({ data: JSON.stringify(frame) }));
  }

  async emitClose(code = 1006): Promise<void> {
    await act(async () => this.onclose?.({ code }));
  }
}

export function installFakeSocket(): void {
  FakeSocket.instances = [];
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeSocket, configurable: true });
}

export function getLastSocket(): FakeSocket {
  const socket = FakeSocket.instances.at(-1);
  if (!socket) throw new Error('No socket has been opened.');
  return socket;
}
