import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { LAUNCH_OPTIONS } from './browser/launchOptions';
import { createPreviewDependencies } from './browser/createPreviewDependencies';

import { AppRoot } from '@/AppRoot';

const dependencies = createPreviewDependencies(LAUNCH_OPTIONS);

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
