import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { FIGURE_BOUNDS, FIGURE_VIEW_BOX } from '@/constants/bodyFigure';
import { FONT_FAMILIES } from '@/constants/typography';
import { listBodyMarkers, MARKER_RADIUS, type BodyMarker } from '@/lib/domain/bodyMarkers';
import { BODY_VIEWS, type BodyLocation } from '@/lib/domain/entities';
import { useTheme } from '@/lib/hooks/useTheme';

import { Figure } from './Figure';

interface NumberedMarkerProps {
  marker: BodyMarker;
}

function NumberedMarker({ marker: { label, number, isExact } }: NumberedMarkerProps): ReactElement {
  const { colors } = useTheme();
  const [fill, content] = isExact
    ? [colors.accent, colors.onAccent]
    : [colors.surface, colors.accent];
  return (
    <G transform={`translate(${label.x} ${label.y})`}>
      <Circle r={MARKER_RADIUS - 1} fill={fill} stroke={content} strokeWidth={3} />
      <SvgText
        transform="translate(0 8)"
        fill={content}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={23}
        textAnchor="middle"
      >
        {number}
      </SvgText>
    </G>
  );
}

interface NumberedFiguresProps {
  locations: BodyLocation[];
  height: number;
  description: string;
}

/** The front and back of the body, with a numbered pin for each of `locations`. */
export function NumberedFigures({
  locations,
  height,
  description,
}: NumberedFiguresProps): ReactElement {
  const { colors } = useTheme();
  const markers = listBodyMarkers(locations);
  const width = (height * FIGURE_BOUNDS.width) / FIGURE_BOUNDS.height;
  return (
    <View accessible role="img" aria-label={description} style={styles.row}>
      {BODY_VIEWS.map((view) => {
        const viewMarkers = markers.filter((marker) => marker.view === view);
        return (
          <Svg key={view} width={width} height={height} viewBox={FIGURE_VIEW_BOX}>
            <Figure view={view} strokeWidth={2.4} />
            {viewMarkers.map(({ x, y, label }, index) => (
              <G key={index} fill={colors.accent} stroke={colors.accent} strokeWidth={2.5}>
                <Line x1={x} y1={y} x2={label.x} y2={label.y} />
                <Circle cx={x} cy={y} r={3} />
              </G>
            ))}
            {viewMarkers.map((marker, index) => (
              <NumberedMarker key={index} marker={marker} />
            ))}
          </Svg>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
