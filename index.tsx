import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { withPickerSheet } from '@/components/form/withPickerSheet';
import { AndroidDateTimePicker } from '@/lib/adapters/AndroidDateTimePicker';
import { createDeviceDependencies } from '@/lib/adapters/createDeviceDependencies';
import { IosDateTimePicker } from '@/lib/adapters/IosDateTimePicker';
import type { Dependencies } from '@/lib/dependencies';

const dependencies: Dependencies = {
  ...createDeviceDependencies(),
  DateTimePicker:
    Platform.OS === 'ios' ? withPickerSheet(IosDateTimePicker) : AndroidDateTimePicker,
};

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
