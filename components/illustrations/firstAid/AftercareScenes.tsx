import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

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
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { SprayBottle } from '@/components/illustrations/parts/SprayBottle';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const WEEK_ROW_HEIGHT = 27;
const DAY_COLUMN_WIDTH = 21;
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const WATCHED_WEEK_COUNT = 4;

export function InspectTickScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Magnifier x={134} y={116} radius={94} handleAngle={32}>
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
      <BiteMark x={92} y={178} scale={1.5} />
      <SprayBottle x={172} y={66} rotation={-50} />
    </SkinScene>
  );
}

export function DisposeScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={88} y={128} rotation={-14}>
        <Tick y={-29} rotation={180} scale={0.6} />
        <Path
          d="M-68-48H68l-7 8l7 8l-7 8l7 8l-7 8l7 8l-7 8l7 8l-7 8l7 8l-7 8l7 8H-68l7-8l-7-8l7-8l-7-8l7-8l-7-8l7-8l-7-8l7-8l-7-8l7-8Z"
          fill={colors.toolFill}
          fillOpacity={0.35}
        />
        <Path
          d="M-52-22L-36-38M-50-10L-24-36M36 38L52 22"
          stroke={colors.toolHighlightFill}
          strokeWidth={3}
        />
      </Part>
      <Bin x={240} y={124} />
      <Arrow x={116} y={54} rotation={22} length={116} bend={52} />
    </Scene>
  );
}

export function MarkSiteScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Skin top={108} />
      <BiteMark x={116} y={176} scale={1.3} />
      <Path
        d="M160 152C126 138 50 144 50 177C50 214 176 218 184 174"
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Pen x={184} y={174} rotation={-56} />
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
          d="M22 24H170M22 55H170M22 86H170M22 117H170"
          stroke={colors.outline}
          strokeOpacity={0.5}
          strokeWidth={10}
          strokeDasharray="6 27"
        />
        <Circle
          cx={91}
          cy={70}
          r={36}
          fill={colors.accentSoft}
          stroke={colors.accent}
          strokeWidth={4}
        />
        <Tick x={91} y={51} rotation={180} scale={0.42} />
      </Calendar>
      <Part x={246} y={146} rotation={8}>
        <Rect x={-46} y={-78} width={92} height={156} rx={16} fill={colors.toolShadeFill} />
        <Rect x={-38} y={-62} width={76} height={102} rx={5} fill={colors.skinFill} />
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
      <Eye x={62} y={62} />
      <Path d="M62 96V122M44 94L36 126M80 94L88 126" stroke={colors.accent} strokeDasharray="3 7" />
      <Circle cx={62} cy={176} r={44} fill={colors.skinFill} />
      <MarkedSite x={62} y={176} />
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
      <Circle r={12} fill={colors.biteFill} fillOpacity={0.35} stroke="none" />
      <Circle r={5} fill={colors.biteFill} stroke="none" />
      <Path
        d="M12-23C-8-32-27-18-26 1S-10 27 3 26S30 10 23-15"
        stroke={colors.accent}
        strokeWidth={3.5}
      />
    </Part>
  );
}

interface WeekRowProps extends PartProps {
  isWatched: boolean;
}

function WeekRow({ isWatched, ...transform }: WeekRowProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      {isWatched && (
        <Rect
          x={-14}
          y={-11}
          width={154}
          height={22}
          rx={11}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke="none"
        />
      )}
      <G fill={isWatched ? colors.accent : colors.outline} stroke="none">
        {DAY_INDEXES.map((dayIndex) => (
          <Circle key={dayIndex} cx={dayIndex * DAY_COLUMN_WIDTH} r={isWatched ? 5.5 : 3} />
        ))}
      </G>
    </Part>
  );
}
