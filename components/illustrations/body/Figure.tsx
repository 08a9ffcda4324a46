import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import type { BodySite } from '@/lib/domain/entities';

import { getBodyRegions } from './bodyRegions';
import {
  DETAIL_PATHS,
  HEM_PATHS,
  NECK_SHADOW_PATH,
  OUTLINE_PATH,
  SHIRT_PATHS,
  SHORTS_PATH,
  SILHOUETTE_PATH,
  type BodyView,
} from './figurePaths';
import { Head } from './Head';
import { Mirrored } from './Mirrored';

interface FigureProps {
  view: BodyView;
  highlightedSite?: BodySite;
  /** In figure coordinates. */
  strokeWidth?: number;
}

/** A standing person, drawn inside `FIGURE_BOUNDS`. */
export function Figure({ view, highlightedSite, strokeWidth = 1.8 }: FigureProps): ReactElement {
  const colors = useArtworkColors();
  const clipId = useId();
  const highlightPath = getBodyRegions(view).find(
    ({ bodySite }) => bodySite === highlightedSite,
  )?.highlightPath;

  function renderClippedFill(path: string, fill: string): ReactElement {
    return (
      <Mirrored>
        <Path d={path} fill={fill} clipPath={`url(#${clipId})`} />
      </Mirrored>
    );
  }

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={SILHOUETTE_PATH} />
        </ClipPath>
      </Defs>
      <G stroke="none">
        <Mirrored>
          <Path d={SILHOUETTE_PATH} fill={colors.figureSkin} />
        </Mirrored>
        {renderClippedFill(NECK_SHADOW_PATH, colors.figureSkinShade)}
        {renderClippedFill(SHIRT_PATHS[view], colors.shirt)}
        {renderClippedFill(SHORTS_PATH, colors.shorts)}
        {highlightPath !== undefined && renderClippedFill(highlightPath, colors.highlight)}
      </G>
      <G
        fill="none"
        stroke={colors.illustrationStroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Mirrored>
          <Path d={OUTLINE_PATH + HEM_PATHS[view]} />
          <Path d={DETAIL_PATHS[view]} strokeWidth={strokeWidth * 0.65} opacity={0.45} />
        </Mirrored>
        <Head view={view} isHighlighted={highlightedSite === 'head'} />
      </G>
    </>
  );
}
