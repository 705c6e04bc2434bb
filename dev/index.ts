import '@/dev/browser/environment';

import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { browserAdapters } from '@/dev/browser';

registerRootComponent(createApp(browserAdapters));
