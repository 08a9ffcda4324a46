import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import {
  DETAIL_PATHS,
  HEM_PATHS,
  NECK_PATHS,
  NECK_SHADOW_PATH,
  OUTLINE_PATH,
  SHIRT_PATHS,
  SHORTS_PATH,
  SILHOUETTE_PATH,
} from '@/constants/bodyFigure';
import { getSideSign } from '@/lib/domain/bodyPin';
import type { BodyLocation, BodySite, BodyView } from '@/lib/domain/entities';

import { Head } from './Head';
import { Mirrored } from './Mirrored';

/** The head has no path, because it lies outside the silhouette. */
function getHighlightPaths(view: BodyView): Partial<Record<BodySite, string>> {
  return {
    neck: NECK_PATHS[view],
    arm: 'M23 60C21.5 72 21 85 24.5 93L32 135 46 200H78V61Z',
    armpit: 'M14 92a11.5 13 0 1 1 23 0 11.5 13 0 1 1-23 0Z',
    torso: SHIRT_PATHS[view],
    groin: view === 'front' ? SHORTS_PATH : undefined,
    leg: 'M0 197.6L34 193.7V320H0Z',
    'knee-back': view === 'back' ? 'M0 221Q16 214 32 221V242Q16 249 0 242Z' : undefined,
  };
}

interface FigureProps {
  view: BodyView;
  highlight?: BodyLocation;
  /** In figure coordinates. */
  strokeWidth?: number;
  /** False for a crop below the head, which saves a third of the native views. */
  hasHead?: boolean;
}

/** A standing person, drawn inside `FIGURE_BOUNDS`. */
export function Figure({
  view,
  highlight,
  strokeWidth = 1.8,
  hasHead = true,
}: FigureProps): ReactElement {
  const colors = useArtworkColors();
  const clipId = useId();
  const highlightPath = highlight && getHighlightPaths(view)[highlight.bodySite];
  const highlightSigns = highlight?.bodySide ? [getSideSign(highlight.bodySide, view)] : [1, -1];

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
        {highlightPath !== undefined &&
          highlightSigns.map((sign) => (
            <G key={sign} transform={`scale(${sign} 1)`}>
              <Path d={highlightPath} fill={colors.highlight} clipPath={`url(#${clipId})`} />
            </G>
          ))}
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
        {hasHead && <Head view={view} isHighlighted={highlight?.bodySite === 'head'} />}
      </G>
    </>
  );
}
