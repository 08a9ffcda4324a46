import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Bin } from '@/components/illustrations/parts/Bin';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Calendar } from '@/components/illustrations/parts/Calendar';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Eye } from '@/components/illustrations/parts/Eye';
import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Pen } from '@/components/illustrations/parts/Pen';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { SprayBottle } from '@/components/illustrations/parts/SprayBottle';
import { Tape } from '@/components/illustrations/parts/Tape';
import { Tick } from '@/components/illustrations/parts/Tick';
import { WeekRow } from '@/components/illustrations/parts/WeekRow';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const WEEK_ROW_HEIGHT = 27;
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
const WATCHED_WEEK_COUNT = 4;

export function InspectTickScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Magnifier x={126} y={116} radius={92} handleAngle={28}>
        <Circle
          cy={-48}
          r={25}
          fill={colors.accentSoft}
          stroke={colors.accent}
          strokeDasharray="4 6"
        />
        <Tick y={-48} rotation={180} scale={1.15} />
      </Magnifier>
      <CheckMark x={272} y={50} scale={0.75} />
    </Scene>
  );
}

export function DisinfectScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <SprayBottle x={204} y={42} rotation={-20} />
      <BiteMark x={92} y={184} scale={1.5} />
    </SkinScene>
  );
}

export function DisposeScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <Tape x={92} y={134} rotation={-30} scale={0.94}>
        <Tick x={32} rotation={-90} scale={0.6} />
      </Tape>
      <Bin x={240} y={124} />
      <Arrow x={116} y={46} rotation={25} length={122} bend={52} />
    </Scene>
  );
}

export function MarkSiteScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Skin top={108} />
      <BiteMark x={98} y={180} scale={1.2} />
      <Path
        d="M142 156C108 142 32 148 32 181C32 218 158 222 166 178"
        stroke={colors.cordStroke}
        strokeWidth={4}
      />
      <Part x={166} y={178} rotation={-58}>
        <PinchingHand x={58} y={-4} rotation={36} scale={0.76} gap={16}>
          <Pen />
        </PinchingHand>
      </Part>
    </Scene>
  );
}

export function NoteDateScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Calendar x={22} y={30} width={190} height={170}>
        <Path
          d="M2 28H188M2 56H188M2 84H188M2 112H188M38 2V138M76 2V138M114 2V138M152 2V138"
          stroke={colors.outline}
          strokeOpacity={0.6}
          strokeWidth={1.5}
        />
        <Circle
          cx={95}
          cy={70}
          r={36}
          fill={colors.accentSoft}
          stroke={colors.accent}
          strokeWidth={4}
        />
        <Tick x={95} y={51} rotation={180} scale={0.42} />
      </Calendar>
      <Part x={246} y={146} rotation={8}>
        <Rect
          transform="translate(-46 -78)"
          width={92}
          height={156}
          rx={16}
          fill={colors.toolShadeFill}
        />
        <Rect
          transform="translate(-38 -62)"
          width={76}
          height={102}
          rx={5}
          fill={colors.skinFill}
        />
        <Path d="M-8-70H8" />
        <Circle cy={59} r={10} fill={colors.paperFill} />
        <MarkedSite y={-11} />
      </Part>
    </Scene>
  );
}

export function WatchScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Eye x={62} y={52} />
      <Arrow x={62} y={90} rotation={90} length={36} />
      <Part x={14} y={140}>
        <Rect width={96} height={90} rx={14} fill={colors.skinFill} />
      </Part>
      <Path
        d="M23 163q1-8 7-12M94 221q1-8 7-12M24 219q1-8 7-12"
        stroke={colors.skinDetailStroke}
        strokeWidth={1.5}
      />
      <MarkedSite x={62} y={185} />
      <Calendar x={126} y={20} width={180} height={210}>
        {WEEK_INDEXES.map((weekIndex) => (
          <WeekRow
            key={weekIndex}
            x={27}
            y={21 + weekIndex * WEEK_ROW_HEIGHT}
            isWatched={weekIndex < WATCHED_WEEK_COUNT}
          />
        ))}
        <Circle cx={155} cy={156} r={18} fill={colors.accent} stroke="none" />
        <Eye x={155} y={156} scale={0.33} />
      </Calendar>
    </Scene>
  );
}

function MarkedSite(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Circle r={5} fill={colors.biteFill} stroke="none" />
      <Path
        d="M12-23C-8-32-27-18-26 1S-10 27 3 26S30 10 23-15"
        stroke={colors.cordStroke}
        strokeWidth={3.5}
      />
    </Part>
  );
}
