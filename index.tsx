import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceDependencies } from '@/lib/adapters/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
