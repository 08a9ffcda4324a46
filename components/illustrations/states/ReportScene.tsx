import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { OutlinedStroke } from '@/components/illustrations/parts/OutlinedStroke';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Vignette } from './Vignette';

const TUBE_PATH = 'M-19-22C-13 7 13 7 19-22M0 0V36C0 70-38 76-42 52';

/** The report’s pages with a photo and a chart, beside a stethoscope. */
export function ReportScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Part x={136} y={120} rotation={-12}>
        <Rect
          transform="translate(-60 -80)"
          width={120}
          height={160}
          rx={9}
          fill={colors.paperShade}
        />
      </Part>
      <Part x={148} y={118} rotation={-2}>
        <Path
          d="M-55-86H38L64-60V77Q64 86 55 86H-55Q-64 86-64 77V-77Q-64-86-55-86Z"
          fill={colors.paper}
        />
        <Path d="M38-86V-68Q38-60 46-60H64Z" fill={colors.paperShade} />
        <Path d="M-46-62H8" stroke={colors.accent} strokeWidth={7} />
        <Path d="M-47-47H-10M6-22H46M6-8H46M6 6H30" stroke={colors.ruling} strokeWidth={4} />
        <Rect
          transform="translate(-48 -29)"
          width={42}
          height={42}
          rx={6}
          fill={colors.skinFill}
          strokeWidth={2}
        />
        <G fill={colors.red} stroke="none">
          <Circle cx={-27} cy={-8} r={12} opacity={0.25} />
          <Circle cx={-27} cy={-8} r={4.5} opacity={0.8} />
        </G>
        <Path d="M-48 29V69H42" stroke={colors.ruling} />
        <Path d="M-36 58L-14 53 8 38 30 42" stroke={colors.accent} />
        <Path d="M-36 58h.1M-14 53h.1M8 38h.1M30 42h.1" stroke={colors.accent} strokeWidth={8} />
      </Part>
      <Stethoscope x={248} y={140} rotation={8} />
    </Vignette>
  );
}

function Stethoscope(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d="M-19-22C-25-46-22-60-11-62M19-22C25-46 22-60 11-62" strokeWidth={3} />
      <OutlinedStroke d={TUBE_PATH} color={colors.toolShadeFill} width={5} />
      <Circle cx={-9} cy={-62} r={4.5} fill={colors.toolFill} />
      <Circle cx={9} cy={-62} r={4.5} fill={colors.toolFill} />
      <Circle cx={-40} cy={46} r={17} fill={colors.toolFill} />
      <Circle cx={-40} cy={46} r={8} fill={colors.toolShadeFill} />
    </Part>
  );
}
