import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const CORNER_ROTATIONS = [0, 90, 180, 270];

interface CropCornersProps {
  edgeLength: number;
  color: string;
  strokeWidth: number;
}

/** The four corners of a square that is centred on the origin. */
export function CropCorners({ edgeLength, color, strokeWidth }: CropCornersProps): ReactElement {
  const offset = edgeLength / 2;
  const armLength = edgeLength / 7;
  return (
    <G stroke={color} strokeWidth={strokeWidth}>
      {CORNER_ROTATIONS.map((rotation) => (
        <Path
          key={rotation}
          d={`M${offset - armLength} ${offset}h${armLength}v${-armLength}`}
          transform={`rotate(${rotation})`}
        />
      ))}
    </G>
  );
}
