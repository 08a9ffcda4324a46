import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { OutlinedStroke } from '@/components/illustrations/parts/OutlinedStroke';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { TeddyBear } from '@/components/illustrations/parts/TeddyBear';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

/** A child on the lap of an adult, who hugs it with one arm and holds up a toy with the other. */
export function ChildScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <OutlinedStroke d="M146 124Q178 170 212 166L250 150" color={colors.shirt} width={22} />
      <TeddyBear x={270} y={94} rotation={8} />
      <Path
        d="M250 137L256 123Q259 117 263 121L264 128L279 123Q288 123 286 131Q280 149 260 157Z"
        fill={colors.figureSkin}
      />
      <Path d="M242 139L251 135L262 159L253 163Z" fill={colors.shirt} />
      <Rect
        transform="translate(34 226)"
        width={150}
        height={30}
        rx={12}
        fill={colors.paperShade}
      />
      <Path d="M120 186H202C226 186 234 202 234 244H150Z" fill={colors.shorts} />
      <Path
        d="M68 184C100 192 150 194 184 196C208 198 212 216 210 244H170L168 230C140 234 116 234 96 233C70 231 60 212 68 184Z"
        fill={colors.shorts}
      />
      <Path d="M168 230Q168 222 174 218" strokeWidth={1.6} />
      <Path
        d="M105 86C84 90 72 100 68 122C65 146 68 170 64 194Q110 208 160 194C164 170 168 140 160 112C156 96 144 88 130 86Z"
        fill={colors.shirt}
      />
      <Path
        d="M68 160Q76 194 138 186V197Q100 203 65.5 193Z"
        fill={colors.shorts}
        fillOpacity={0.35}
        stroke="none"
      />
      <Path d="M108 70L105 87Q117 102 131 87L130 70Z" fill={colors.figureSkinShade} />
      <AdultHead x={124} y={52} rotation={14} />
      <SeatedChild x={160} y={196} />
      <Path
        d="M138 156L150 147Q156 144 157 149L154 154L173 154Q180 156 179 163Q177 174 165 175L140 176Z"
        fill={colors.figureSkin}
      />
      <Path d="M165 161H178M164 168H176" strokeWidth={1.4} strokeOpacity={0.5} />
      <Path
        d="M68 122C65 142 72 166 86 176C98 184 122 181 142 178L139 154L106 151C103 140 102 130 101 120"
        fill={colors.shirt}
      />
      <Path d="M130 154L133 179M106 151L97 155" strokeWidth={1.6} />
    </Scene>
  );
}

function AdultHead(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <G fill={colors.hair}>
        <Circle cx={-29} cy={-22} r={14} />
        <Path d="M-26 6C-40-14-26-38 0-38S38-14 22 12Z" />
      </G>
      <Path d="M-23-2C-34-6-33 12-21 11Z" fill={colors.figureSkin} />
      <Path
        d="M-24-2Q-2-6 9-22Q15-10 25-5C25 15 14 29 1 29S-23 16-24-2Z"
        fill={colors.figureSkin}
      />
      <Path
        d="M-13 4q4 4 9 0M9 4q4 4 9 0M4 8q2 4-1 5M-4 18q6 5 12 0"
        stroke={colors.ink}
        strokeWidth={1.8}
      />
    </Part>
  );
}

/** The origin is where the child sits. */
function SeatedChild(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <ChildLeg x={8} y={-4} rotation={-7} />
      <ChildLeg />
      <Path d="M-24-16H20L42-16Q47-4 42 9H-6Q-26 8-24-16Z" fill={colors.cover} />
      <Path
        d="M26-61L42-64L50-74L49-82Q51-87 54-82L56-79L63-86Q70-88 71-81Q69-72 60-67L49-54Q46-51 28-47Z"
        fill={colors.figureSkin}
      />
      <Path d="M12-68L33-65L35-45L14-42Z" fill={colors.brass} />
      <Path d="M-10-70C-28-64-28-36-26-12Q0-6 24-14C24-36 26-62 12-70Z" fill={colors.brass} />
      <ChildHead x={4} y={-92} rotation={-8} />
    </Part>
  );
}

function ChildLeg(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <OutlinedStroke d="M20-3H54Q62-3 65 5L71 24" color={colors.figureSkin} width={15} />
      <Path d="M61 24L79 18L90 21Q97 25 92 30L68 38Q62 36 61 24Z" fill={colors.toolShadeFill} />
    </Part>
  );
}

function ChildHead(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path
        d="M-20 14A10 10 0 0 1-29-2A11 11 0 0 1-22-21A13 13 0 0 1-2-30A13 13 0 0 1 19-24A11 11 0 0 1 27-6L22 8Z"
        fill={colors.hair}
      />
      <Path
        d="M-19 1Q-11-3-9-13Q-1-8 6-15Q12-9 20-12Q25-6 25 3C25 18 14 26 2 26Q-13 26-19 13C-29 14-29-2-19 1Z"
        fill={colors.figureSkin}
      />
      <Circle cx={-7} cy={13} r={4.5} fill={colors.marker} fillOpacity={0.3} stroke="none" />
      <G stroke={colors.ink}>
        <Path d="M1 3v1.5M17 2v1.5" strokeWidth={4} />
        <Path d="M5 15q5 4 10-1" strokeWidth={1.8} />
      </G>
    </Part>
  );
}
