import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Part, type PartProps } from './Part';

const PATCH_PATH =
  'M-94 6C-98-20-80-38-62-52C-46-66-22-72 0-68C18-65 34-68 54-58C78-46 96-26 93-2C91 16 84 30 72 44C58 62 30 70 6 68C-14 66-30 70-50 60C-74 48-91 30-94 6Z';

/** Translucent copies of the patch with these transforms add up to a soft, irregular edge. */
const LAYER_TRANSFORMS = [
  'scale(1.02)',
  'scale(0.99) rotate(4)',
  'scale(0.97) rotate(-3)',
  'scale(0.95) rotate(182)',
  'scale(0.92)',
  'scale(0.9) rotate(6)',
  'scale(0.87) rotate(176)',
  'scale(0.84) rotate(-5)',
];

interface SkinPatchProps extends PartProps {
  color: string;
}

/** Discoloured skin seen from above, about 190 wide. The origin is its centre. */
export function SkinPatch({ color, ...transform }: SkinPatchProps): ReactElement {
  return (
    <Part {...transform}>
      <G fill={color} fillOpacity={0.1} stroke="none">
        {LAYER_TRANSFORMS.map((layerTransform) => (
          <Path key={layerTransform} d={PATCH_PATH} transform={layerTransform} />
        ))}
      </G>
    </Part>
  );
}
