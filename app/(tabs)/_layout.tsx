import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AndroidTabs } from '@/components/navigation/AndroidTabs';
import { IosTabs } from '@/components/navigation/IosTabs';

export default function TabsLayout(): ReactElement {
  return Platform.OS === 'ios' ? <IosTabs /> : <AndroidTabs />;
}
