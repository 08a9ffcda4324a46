import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MaxFontScaleContext, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { CheckInDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { getGridLayout } from './gridLayout';
import { useGridRows } from './useGridRows';

interface SymptomGridProps {
  checkIns: CheckInDetail[];
}

/**
 * Symptom names stay fixed while the check-in columns scroll, starting at the newest. With large
 * text, each name stands above its cells, which then have the full width.
 */
export function SymptomGrid({ checkIns }: SymptomGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isStacked = useHasLargeText();
  const scrollRef = useRef<ScrollView>(null);
  const { width: viewportWidth, onLayout } = useLayoutSize();
  const { headerHeight, rowHeight, nameHeight, cellHeight, columnWidth, visibleColumnCount } =
    getGridLayout(viewportWidth, fontScale, isStacked);
  const isScrollable = viewportWidth > 0 && checkIns.length > visibleColumnCount;
  const rows = useGridRows(checkIns);
  const dates = checkIns.map(formatShortDate);

  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View style={styles.container}>
        <View style={styles.grid}>
          <View
            aria-hidden
            style={[isStacked ? styles.stackedNames : styles.names, { paddingTop: headerHeight }]}
          >
            {rows.map(({ key, name }, index) => (
              <View key={key} style={{ height: rowHeight }}>
                <View
                  style={[styles.name, isStacked && styles.stackedName, { height: nameHeight }]}
                >
                  <Text
                    variant={index === 0 ? 'secondaryStrong' : 'secondary'}
                    numberOfLines={isStacked ? 1 : 2}
                    adjustsFontSizeToFit
                  >
                    {name}
                  </Text>
                </View>
              </View>
            ))}
          </View>
          <ScrollView
            ref={scrollRef}
            horizontal
            persistentScrollbar
            onLayout={onLayout}
            style={styles.viewport}
            contentContainerStyle={styles.rows}
            onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
          >
            <View aria-hidden style={styles.row}>
              {dates.map((date, index) => (
                <View
                  key={index}
                  style={[styles.cell, { width: columnWidth, height: headerHeight }]}
                >
                  <Text variant="caption" color="textSecondary" align="center">
                    {date.replace(' ', '\n')}
                  </Text>
                </View>
              ))}
            </View>
            {rows.map(({ key, name, cells }) => (
              <View key={key} style={[styles.row, { height: rowHeight }]}>
                {cells.map(({ valueText, content }, index) => (
                  <View
                    key={index}
                    accessible
                    aria-label={`${name}, ${dates[index] ?? ''}: ${valueText}`}
                    style={[styles.cell, { width: columnWidth, height: cellHeight }]}
                  >
                    {content}
                  </View>
                ))}
              </View>
            ))}
          </ScrollView>
        </View>
        {isScrollable && (
          <Text variant="caption" color="textSecondary" align="right" style={styles.hint}>
            {t('overview.scrollHint')}
          </Text>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
  grid: { flexDirection: 'row', gap: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  names: { maxWidth: '50%' },
  stackedNames: { position: 'absolute', inset: 0 },
  name: { justifyContent: 'center', paddingLeft: SPACING.xs },
  stackedName: { justifyContent: 'flex-end' },
  // The width of the columns follows the viewport, so the viewport must not follow its content.
  viewport: { flex: 1 },
  rows: { flexDirection: 'column', flexGrow: 1, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 3 },
});
