import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

/** A notebook with the app’s mark, 116 wide and 150 high. The origin is its centre. */
export function ClosedJournal(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d="M-58 50V64Q-58 75-47 75H54Q49 66 54 56Z" fill={colors.paper} />
      <Path d="M-28 66V90L-20 84-12 90V66Z" fill={colors.toolFill} />
      <Path
        d="M-58 66V-63Q-58-75-46-75H50Q58-75 58-67V50Q58 58 50 58H-48Q-57 58-58 66Z"
        fill={colors.cover}
      />
      <Path d="M-41-75V58" />
      <Part x={0} y={-7} scale={0.23}>
        <Circle r={27} fill={colors.coverMark} stroke="none" />
        <Path
          d="M93 37A100 100 0 1 1 67-74L114-32C131-66 151-96 177-123"
          stroke={colors.coverMark}
          strokeWidth={28}
        />
      </Part>
    </Part>
  );
}
