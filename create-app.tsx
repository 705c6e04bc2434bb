import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { setAdapters } from '@/adapters/registry';
import type { Adapters } from '@/adapters/types';

export function createApp(adapters: Adapters): ComponentType {
  setAdapters(adapters);
  const routes = require.context('./app');
  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
