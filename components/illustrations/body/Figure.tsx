import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { BodySite } from '@/lib/domain/entities';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { getBodyRegions, type BodyView } from './bodyRegions';
import { Head } from './Head';
import { Mirrored } from './Mirrored';

/** The half at x ≥ 0, in drawing order from the neck to the crotch. */
const OUTLINE_SEGMENTS = {
  shoulder: 'M7.5 42V52C7.5 58 16 60 25 63C33 65.5 37 71 39 80',
  outerArm: 'C41.5 92 44.5 106 48.5 118C53.5 129 56.5 146 60.5 161',
  hand: 'C64 163 69 167 71.5 172C72.8 175 70 176.5 68 174.5L65 171.5 68 183C69.5 190 61 193.5 57.5 187C54.5 181 52 173 52 164.5',
  innerArm: 'C47.5 152 39.5 138 36 124C32 114 28 103 25 92',
  flank: 'C24.5 104 22.5 115 22.5 127C22.5 139 28 149 28.5 168',
  outerLeg: 'C29 190 25 212 24 230C24 238 26 246 25.5 257C25 271 20.5 284 20 297',
  foot: 'C20.5 303 26 307 26.5 311C27 315 22 315.5 17 315.5C12 315.5 8.5 315 8.7 310C9 305 10 302 10 297',
  innerLeg: 'C10 284 6.5 271 6.5 257C6.5 247 8 240 7.3 231C6.5 214 3.5 196 2.5 178Q2 175.5 0 175.5',
};
const OUTLINE_PATH = Object.values(OUTLINE_SEGMENTS).join('');
/** Extends to x = -1, so that the two halves overlap without an antialiasing seam. */
const SILHOUETTE_PATH = `${OUTLINE_PATH}H-1V42z`;

const SHORTS_PATH = 'M-1 150Q14 151 31 146L34 183-1 187z';
const SHORTS_HEM_PATH = 'M0 150Q13 150.5 26 147.4M3.2 186.6L28 183.7';

const DETAIL_PATHS: Record<BodyView, string> = {
  front: 'M4 68Q10 66 18 67.5M0 133v2M39.5 122.5l6-2M12 232q4 3 8 0',
  back: 'M0 72V132M10 80Q9 94 18 97M41 122q3 2 5-1.5M11.5 231h8.5M0 160v15',
};

interface FigureProps {
  view: BodyView;
  highlightedSite?: BodySite;
  /** In figure coordinates. */
  strokeWidth?: number;
}

/** A standing person, drawn inside `FIGURE_BOUNDS`. */
export function Figure({ view, highlightedSite, strokeWidth = 2 }: FigureProps): ReactElement {
  const colors = useArtworkColors();
  const clipId = useId();
  const highlightPath = getBodyRegions(view).find(
    ({ bodySite }) => bodySite === highlightedSite,
  )?.highlightPath;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={SILHOUETTE_PATH} />
        </ClipPath>
      </Defs>
      <Mirrored>
        <G clipPath={`url(#${clipId})`} stroke="none">
          <Path d={SILHOUETTE_PATH} fill={colors.skinFill} />
          <Path d={SHORTS_PATH} fill={colors.toolShadeFill} />
          {highlightPath && <Path d={highlightPath} fill={colors.highlight} />}
        </G>
      </Mirrored>
      <G
        fill="none"
        stroke={colors.illustrationStroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Mirrored>
          <Path d={OUTLINE_PATH + SHORTS_HEM_PATH} />
          <Path d={DETAIL_PATHS[view]} strokeWidth={strokeWidth * 0.7} opacity={0.4} />
        </Mirrored>
        <Head view={view} isHighlighted={highlightedSite === 'head'} />
      </G>
    </>
  );
}
