import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Microscope } from '@/components/illustrations/parts/Microscope';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { SampleTube } from '@/components/illustrations/parts/SampleTube';
import { Skin } from '@/components/illustrations/parts/Skin';
import { Syringe } from '@/components/illustrations/parts/Syringe';
import { Tape } from '@/components/illustrations/parts/Tape';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const GRID_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const GRID_SPACING = 19.5;
const PERSON_PATH = 'a4 4 0 0 1 0-8a4 4 0 0 1 0 8m-7 8a7 7 0 0 1 14 0Z';
/** Joined into two paths, because each SVG element is a native view. */
const PERSON_PATHS = GRID_INDEXES.flatMap((rowIndex) =>
  GRID_INDEXES.map(
    (columnIndex) => `M${columnIndex * GRID_SPACING} ${rowIndex * GRID_SPACING}${PERSON_PATH}`,
  ),
);
const ILL_PERSON_COUNT = 3;

const BLISTER_ROW_OFFSETS = [-57, -19, 19, 57];

export function IllnessRiskScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Ellipse cx={52} cy={156} rx={42} ry={17} fill={colors.skinFill} stroke="none" />
      <AttachedTick x={52} y={156} scale={0.7} />
      <Rect
        transform="translate(100 14)"
        width={210}
        height={212}
        rx={16}
        fill={colors.paperFill}
      />
      <G transform="translate(117 32)" stroke="none">
        <Rect transform="translate(-11 -11)" width={61} height={21} rx={7} fill={colors.redSoft} />
        <Path d={PERSON_PATHS.slice(0, ILL_PERSON_COUNT).join('')} fill={colors.red} />
        <Path
          d={PERSON_PATHS.slice(ILL_PERSON_COUNT).join('')}
          fill={colors.cordStroke}
          fillOpacity={0.55}
        />
      </G>
    </Scene>
  );
}

export function TickTestScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <SampleTube x={80} y={126} rotation={-12} scale={1.08}>
        <Tick y={-8} rotation={180} scale={0.39} />
      </SampleTube>
      <Microscope x={218} y={216} />
    </Scene>
  );
}

export function AntibioticsScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={122} y={118} rotation={-12}>
        <Rect
          transform="translate(-72 -88)"
          width={144}
          height={176}
          rx={14}
          fill={colors.toolFill}
        />
        <Path
          d="M0-80V80"
          stroke={colors.toolDetailStroke}
          strokeWidth={1.6}
          strokeDasharray="3 6"
        />
        {BLISTER_ROW_OFFSETS.map((y) => (
          <Part key={y} y={y}>
            <Path d="M-49 0H-21M21 0H49" stroke={colors.toolShadeFill} strokeWidth={29} />
            <Capsule x={-35} scale={0.52} />
            <Capsule x={35} scale={0.52} />
          </Part>
        ))}
      </Part>
      <Capsule x={254} y={122} rotation={-58} />
      <Capsule x={262} y={196} rotation={14} />
    </Scene>
  );
}

export function BloodTestScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <SampleTube x={116} y={122} rotation={-14} scale={1.16}>
        <Path d="M-26-44L26-32V56A26 26 0 0 1-26 56Z" fill={colors.bloodFill} stroke="none" />
        <Path d="M-16 44V56Q-15 66-7 70" stroke={colors.biteFill} strokeWidth={4} />
        <Path d="M-12-18H26V32H-12Z" fill={colors.paperFill} strokeWidth={1.8} />
        <Path d="M-3-7H17M-3-2H17M-3 6H17M-3 13H17M-3 17H17M-3 22H17" strokeWidth={1.8} />
      </SampleTube>
      <Part x={226} y={146}>
        <Path
          d="M0-72C14-44 40-22 40 6A40 40 0 0 1-40 6C-40-22-14-44 0-72Z"
          fill={colors.bloodFill}
        />
        <Path
          d="M4-60C18-38 38-20 38 6A38 38 0 0 1-8 43C30 36 30-10 4-60Z"
          fill={colors.scabShadeFill}
          fillOpacity={0.35}
          stroke="none"
        />
        <Path d="M-27 4Q-27 24-10 32" stroke={colors.biteFill} strokeWidth={5} />
      </Part>
    </Scene>
  );
}

export function VaccinationScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={112} y={114} rotation={-8}>
        <Rect
          transform="translate(-60 -80)"
          width={128}
          height={168}
          rx={9}
          fill={colors.paperFill}
        />
        <Rect
          transform="translate(-66 -86)"
          width={128}
          height={168}
          rx={9}
          fill={colors.oilFill}
        />
        <Path d="M-53-85V81M-28 40H36M-28 56H14" stroke={colors.woodShadeFill} />
        <Path
          d="M4-62Q20-50 38-50C40-14 28 8 4 20C-20 8-32-14-30-50Q-12-50 4-62Z"
          fill={colors.paperFill}
        />
        <Path d="M-2-40h12v11h11v12h-11v11h-12v-11h-11v-12h11Z" fill={colors.green} stroke="none" />
      </Part>
      <Syringe x={186} y={222} rotation={-66} scale={0.98} />
    </Scene>
  );
}

export function CrawlingTickScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Skin top={120} />
      <Path
        d="M204 178C236 166 244 204 272 192T308 176"
        stroke={colors.accent}
        strokeWidth={4.5}
        strokeDasharray="1 10"
      />
      <Tick x={112} y={196} rotation={80} scale={0.74} />
      <PinchingHand x={190} y={66} rotation={2} scale={0.66} gap={4}>
        <Tape x={140} y={66} rotation={-6} scale={0.86} />
      </PinchingHand>
      <Arrow x={56} y={98} rotation={74} length={70} bend={-22} />
    </Scene>
  );
}

/** A two-coloured capsule, 88 long. The origin is its centre. */
function Capsule(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M0-16H28A16 16 0 0 1 28 16H0Z" fill={colors.toolHighlightFill} />
      <Path d="M2-17H-27A17 17 0 0 0-27 17H2Z" fill={colors.flameFill} />
      <Path d="M-33-5Q-31-9-25-9H-8" stroke={colors.flameCoreFill} strokeWidth={4} />
    </Part>
  );
}
