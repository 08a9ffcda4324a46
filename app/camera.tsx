import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { CameraPermissionGate } from '@/components/camera/CameraPermissionGate';
import { InspectCamera, type CameraPurpose } from '@/components/camera/InspectCamera';
import { ColorSchemeOverride } from '@/lib/hooks/useTheme';

export default function CameraScreen(): ReactElement {
  const { purpose = 'inspect' } = useLocalSearchParams<{ purpose?: CameraPurpose }>();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeOverride value="dark">
      {isFocused && <StatusBar style="light" />}
      <CameraPermissionGate purpose={purpose}>
        <InspectCamera purpose={purpose} />
      </CameraPermissionGate>
    </ColorSchemeOverride>
  );
}
