import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Tick } from '@/components/illustrations/parts/Tick';
import { SceneCanvas } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { EngorgedTick } from './EngorgedTick';

export const TICK_STAGES = ['nymph', 'adult', 'engorged'] as const;

/** A point is about 1/160 inch on both platforms. */
const POINTS_PER_MM = 6.3;
/** The body length of `Tick` and `EngorgedTick` at scale 1. */
const PART_LENGTH = 108;
const LENGTHS_MM = { nymph: 1.5, adult: 3.3, engorged: 11 };
const ENLARGED_LENGTHS = { nymph: 36, adult: 50 };

// One view box unit is one point, so the columns must not be stretched.
const COLUMN_WIDTH = 80;
const COLUMN_HEIGHT = 140;
const BASELINE_Y = 132;
const LENS_Y = 50;
const LENS_RADIUS = 37;

interface SizeDrawingProps {
  description: string;
}

/** The three stages at about their true size, above a millimetre scale. */
export function SizeDrawing({ description }: SizeDrawingProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={description} style={styles.panel}>
      <View style={styles.columns}>
        {TICK_STAGES.map((stage) => (
          <View key={stage} style={styles.column}>
            <SceneCanvas viewBox={`${-COLUMN_WIDTH / 2} 0 ${COLUMN_WIDTH} ${COLUMN_HEIGHT}`}>
              <StageFigure stage={stage} />
            </SceneCanvas>
          </View>
        ))}
      </View>
      <Ruler />
    </View>
  );
}

interface StageFigureProps {
  stage: (typeof TICK_STAGES)[number];
}

function StageFigure({ stage }: StageFigureProps): ReactElement {
  const colors = useIllustrationColors();
  const length = LENGTHS_MM[stage] * POINTS_PER_MM;
  if (stage === 'engorged') {
    return <EngorgedTick y={BASELINE_Y} scale={length / PART_LENGTH} />;
  }
  const enlargedLength = ENLARGED_LENGTHS[stage];
  return (
    <>
      <Path
        d={`M0 ${LENS_Y + LENS_RADIUS}V${BASELINE_Y - length - 6}`}
        strokeWidth={1.2}
        strokeDasharray="1 4"
      />
      <Circle cy={LENS_Y} r={LENS_RADIUS} fill={colors.lensFill} stroke={colors.toolShadeFill} />
      <Tick isAttached y={LENS_Y + enlargedLength / 2} scale={enlargedLength / PART_LENGTH} />
      <Tick isAttached y={BASELINE_Y} scale={length / PART_LENGTH} />
    </>
  );
}

/** The dashes of two thick lines are the 1 mm and 5 mm marks. */
function Ruler(): ReactElement {
  const { skinDetailStroke } = useIllustrationColors();
  const lineProps = { x2: '100%', y1: 12, y2: 12, stroke: skinDetailStroke };
  return (
    <Svg width="100%" height={12}>
      <Line {...lineProps} strokeWidth={12} strokeDasharray={[1, POINTS_PER_MM - 1]} />
      <Line {...lineProps} strokeWidth={24} strokeDasharray={[1, 5 * POINTS_PER_MM - 1]} />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { overflow: 'hidden', borderRadius: RADIUS.thumbnail, backgroundColor: colors.skinFill },
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  column: { width: COLUMN_WIDTH, height: COLUMN_HEIGHT },
}));
