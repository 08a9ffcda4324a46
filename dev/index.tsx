import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createPreviewDependencies } from './browser/createPreviewDependencies';
import { consumePreviewOptions } from './browser/previewOptions';

const dependencies = createPreviewDependencies(consumePreviewOptions());

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
