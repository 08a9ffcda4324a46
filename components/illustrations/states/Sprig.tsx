import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

const LEAVES = [
  { x: -1, y: -14, rotation: -58 },
  { x: -1, y: -22, rotation: 52 },
  { x: -1, y: -37, rotation: -46, scale: 0.92 },
  { x: 0, y: -45, rotation: 54, scale: 0.86 },
  { x: 2.5, y: -61, rotation: 6, scale: 0.92 },
];

/** A leafy twig, 90 high. The origin is the foot of its stem. */
export function Sprig(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <G fill={colors.foliage} stroke="none">
        {LEAVES.map((leaf) => (
          <Part key={leaf.y} {...leaf}>
            <Path d="M0 0C-10-8-8-21 0-30C8-21 10-8 0 0Z" />
          </Part>
        ))}
      </G>
      <Path d="M0 0Q-4-32 3-64" stroke={colors.foliage} />
    </Part>
  );
}
