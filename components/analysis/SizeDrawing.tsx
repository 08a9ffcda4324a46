import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Tick } from '@/components/illustrations/parts/Tick';
import { SceneCanvas } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';
import { RADIUS } from '@/constants/layout';
import type { TickLabel } from '@/lib/domain/analysisResult';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { EngorgedTick } from './EngorgedTick';

/** A point is about 1/160 inch on both platforms. */
const POINTS_PER_MM = 6.3;
/** The body length of `Tick` and `EngorgedTick` at scale 1. */
const PART_LENGTH = 108;
const LENGTHS_MM = { nymph: 1.5, adult_tick: 3.3, engorged_tick: 11 };
const ENLARGED_LENGTHS = { nymph: 36, adult_tick: 50 };

// One view box unit is one point, so the columns must not be stretched.
const COLUMN_WIDTH = 80;
const COLUMN_HEIGHT = 140;
const BASELINE_Y = 132;
const LENS_Y = 50;
const LENS_RADIUS = 37;

interface SizeDrawingProps {
  labels: readonly TickLabel[];
}

/** Ticks at about their true size, above a millimetre scale. The parent carries the description. */
export function SizeDrawing({ labels }: SizeDrawingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.columns}>
        {labels.map((label) => (
          <View key={label} style={styles.column}>
            <SceneCanvas viewBox={`${-COLUMN_WIDTH / 2} 0 ${COLUMN_WIDTH} ${COLUMN_HEIGHT}`}>
              <TickFigure label={label} />
            </SceneCanvas>
          </View>
        ))}
      </View>
      <Ruler />
    </View>
  );
}

interface TickFigureProps {
  label: TickLabel;
}

function TickFigure({ label }: TickFigureProps): ReactElement {
  const colors = useIllustrationColors();
  const length = LENGTHS_MM[label] * POINTS_PER_MM;
  if (label === 'engorged_tick') {
    return <EngorgedTick y={BASELINE_Y} scale={length / PART_LENGTH} />;
  }
  const enlargedLength = ENLARGED_LENGTHS[label];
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
