import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/adapters/device';
import { createApp } from '@/create-app';

registerRootComponent(createApp(deviceAdapters));
