import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

const MAP_PATH = 'M72 98L130 84 190 98 248 84 272 188 198 206 122 188 48 206Z';

/** A pin in a highlighted district of a folded map. */
export function LocationScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={84} y={132} rotation={-30} scale={0.95} />
      <G stroke="none">
        <Path d={MAP_PATH} fill={colors.paper} />
        <Path d="M130 84L190 98 198 206 122 188Z" fill={colors.paperShade} />
        <Path d="M72 98L112 88.5C116 104 102 108 100 120S80 138 62 139Z" fill={colors.foliage} />
        <Path d="M262 147C244 146 242 162 230 168S218 188 222 200L272 188Z" fill={colors.foliage} />
      </G>
      <Path
        d="M54.5 177C78 176 84 156 100 164S126 178 144 177 172 186 171 199.5"
        stroke={colors.toolFill}
        strokeWidth={6}
        strokeLinecap="butt"
      />
      <Path
        d="M122 136L102 126M208 122L230 116 238 100 250 100M204 156L224 168M140 114L136 88"
        stroke={colors.ruling}
        strokeWidth={2}
      />
      <Path
        d="M122 136L128 121 142 114 162 118 184 112 208 122 202 138 206 154 186 168 166 163 146 164 138 151 124 148Z"
        fill={colors.highlight}
        stroke="none"
      />
      <Path d="M130 84L122 188M190 98L198 206" strokeWidth={1.5} opacity={0.45} />
      <Path d={MAP_PATH} />
      <Part x={164} y={142}>
        <Ellipse rx={15} ry={5.5} fill={colors.ink} stroke="none" opacity={0.25} />
        <Path d="M0 0C-12-22-34-46-34-72A34 34 0 0 1 34-72C34-46 12-22 0 0Z" fill={colors.cover} />
        <Circle cy={-72} r={13} fill={colors.paper} />
      </Part>
    </Vignette>
  );
}
