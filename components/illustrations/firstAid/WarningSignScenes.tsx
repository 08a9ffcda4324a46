import type { ReactElement, ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinPatch } from '@/components/illustrations/parts/SkinPatch';
import { Stethoscope } from '@/components/illustrations/parts/Stethoscope';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function DoctorScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Stethoscope x={124} y={120} scale={1.06} />
      <Part x={240} y={214} rotation={-80}>
        <Path d="M4-4H24V4H4A4 4 0 0 1 4-4Z" fill={colors.toolShadeFill} />
        <Path
          d="M22-5C60-7 76-19 104-19H168A19 19 0 0 1 168 19H104C76 19 60 7 22 5Z"
          fill={colors.paperFill}
        />
        <Path d="M50 0H168" stroke={colors.toolFill} strokeWidth={6} />
        <Path d="M36 0H140" stroke={colors.red} strokeWidth={6} />
        <Path d="M100 8v10M114 12v6M128 8v10M142 12v6M156 8v10" strokeWidth={1.6} />
      </Part>
    </Scene>
  );
}

/** A rash, and a magnifier with only the dashed outline of a tick. */
export function UnseenTickScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  const legs = (
    <Path d="M14-33L27-34L38-25M21-42L37-47L53-38M27-52L42-61L60-58M31-66L42-77L51-95" />
  );
  return (
    <Scene {...props}>
      <Backdrop />
      <Skin top={112} />
      <FlatRash x={108} y={184} />
      <Magnifier x={208} y={84} radius={64} handleAngle={48}>
        <Part y={44} scale={0.78}>
          <G
            fill={colors.lensFill}
            stroke={colors.cordStroke}
            strokeWidth={3.5}
            strokeDasharray="5 8"
          >
            <Path d="M0-23C15-23 32-48 32-74C32-96 18-108 0-108S-32-96-32-74C-32-48-15-23 0-23Z" />
          </G>
          <Path
            d="M-12-80C-12-96 13-96 13-80C13-70 0-71 0-59M0-45v.1"
            stroke={colors.accent}
            strokeWidth={7}
          />
          <G stroke={colors.cordStroke} strokeWidth={3.5} opacity={0.55}>
            <Path d="M-7-20Q0-10 7-20M0-14V-2" />
            {legs}
            <G transform="scale(-1 1)">{legs}</G>
          </G>
        </Part>
      </Magnifier>
    </Scene>
  );
}

/** Two cross-sections of skin: the rash fades while the bacteria below it spread. */
export function FadingRashScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <SkinSection x={82} y={92}>
        <FlatRash scale={0.56} />
        <Bacterium x={-22} y={58} rotation={-16} />
        <Bacterium x={8} y={74} rotation={14} />
      </SkinSection>
      <SkinSection x={238} y={92}>
        <Ellipse rx={49} ry={21} stroke={colors.biteFill} strokeDasharray="4 8" />
        <Bacterium x={-52} y={58} rotation={24} />
        <Bacterium x={-10} y={54} rotation={-8} />
        <Bacterium x={32} y={60} rotation={-34} />
        <Bacterium x={-38} y={84} rotation={-14} />
        <Bacterium x={12} y={83} rotation={16} />
      </SkinSection>
      <Arrow x={116} y={42} length={104} bend={36} />
    </Scene>
  );
}

/** An expanding rash in the perspective of `Skin`, about 170 wide. The origin is its centre. */
function FlatRash(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <G transform="scale(0.92 0.58)">
        <SkinPatch color={colors.biteFill} />
        <SkinPatch color={colors.biteFill} scale={0.9} rotation={20} />
        <G opacity={0.6}>
          <SkinPatch color={colors.skinFill} scale={0.56} rotation={140} />
        </G>
      </G>
    </Part>
  );
}

/** A block of skin with its layers, 150 wide. The origin is the centre of its surface. */
function SkinSection({
  children,
  ...transform
}: PartProps & { children: ReactNode }): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-74 30H54L74-30V66L54 126H-74Z" fill={colors.skinShadeFill} stroke="none" />
      <G stroke={colors.skinDetailStroke} strokeWidth={1.6}>
        <Path
          d="M-74 30V39q8 6 16 0t16 0t16 0t16 0t16 0t16 0t16 0t16 0L74-21V-30L54 30Z"
          fill={colors.handShadeFill}
        />
        <Path
          d="M-74 126V108q8-12 16 0q8-12 16 0q8-12 16 0q8-12 16 0q8-12 16 0q8-12 16 0q8-12 16 0q8-12 16 0L74 46V66L54 126Z"
          fill={colors.fatFill}
        />
      </G>
      <Path d="M54 30L74-30V66L54 126Z" fill={colors.shadowFill} />
      <Path d="M-74 30V126H54" />
      <Path d="M-74 30L-54-30H74L54 30Z" fill={colors.skinFill} />
      {children}
      <Path
        d="M-48-20q0-14 9-22M58-18q0-14 9-22"
        stroke={colors.skinDetailStroke}
        strokeWidth={1.8}
      />
    </Part>
  );
}

/** A spiral Lyme bacterium, 36 long. The origin is its centre. */
function Bacterium(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-18 0q3-8 6 0t6 0t6 0t6 0t6 0t6 0" stroke={colors.bacteriaStroke} strokeWidth={3} />
    </Part>
  );
}
