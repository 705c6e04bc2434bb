import type { Adapters } from '@/adapters/types';

let currentAdapters: Adapters | null = null;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters was called before setAdapters.');
  return currentAdapters;
}
