import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { InspectCamera } from '@/components/camera/InspectCamera';
import type { CameraPurpose } from '@/lib/hooks/useOpenCamera';
import { ColorSchemeOverride } from '@/lib/hooks/useTheme';

export default function CameraScreen(): ReactElement {
  const { purpose = 'inspect' } = useLocalSearchParams<{ purpose?: CameraPurpose }>();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeOverride value="dark">
      {isFocused && <StatusBar style="light" />}
      <InspectCamera purpose={purpose} />
    </ColorSchemeOverride>
  );
}
