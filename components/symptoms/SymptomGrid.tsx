import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { CheckInDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { useGridRows } from './useGridRows';

const ROW_HEIGHT = 42;
const COLUMN_WIDTH = 44;
/** The longest German symptom name fits its column up to this scale. */
const MAX_NAME_FONT_SCALE = 1.4;

interface SymptomGridProps {
  checkIns: CheckInDetail[];
}

/** Symptom names stay fixed while the check-in columns scroll, starting at the newest. */
export function SymptomGrid({ checkIns }: SymptomGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const { width: viewportWidth, onLayout } = useLayoutSize();
  const columnWidth = COLUMN_WIDTH * fontScale;
  const isScrollable =
    viewportWidth > 0 && checkIns.length * columnWidth > viewportWidth + SPACING.sm;
  const rows = useGridRows(checkIns);
  const dates = checkIns.map(formatShortDate);
  // Both halves need equal row heights, so the height follows the font scale instead of the text.
  const nameStyle = [styles.name, { height: ROW_HEIGHT * fontScale }];
  const cellStyle = [styles.cell, { width: columnWidth, height: ROW_HEIGHT * fontScale }];

  return (
    <View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.names}>
          <View style={nameStyle} />
          {rows.map(({ key, name }, index) => (
            <View key={key} style={nameStyle}>
              <Text
                variant={index === 0 ? 'secondaryStrong' : 'secondary'}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                adjustsFontSizeToFit
              >
                {name}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          persistentScrollbar
          onLayout={onLayout}
          contentContainerStyle={styles.rows}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          <View aria-hidden style={styles.row}>
            {dates.map((date, index) => (
              <View key={index} style={cellStyle}>
                <Text variant="caption" color="textSecondary" align="center">
                  {date.replace(' ', '\n')}
                </Text>
              </View>
            ))}
          </View>
          {rows.map(({ key, name, cells }) => (
            <View key={key} style={styles.row}>
              {cells.map(({ valueText, content }, index) => (
                <View
                  key={index}
                  accessible
                  aria-label={`${name}, ${dates[index] ?? ''}: ${valueText}`}
                  style={cellStyle}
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
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  names: { maxWidth: '50%' },
  name: { justifyContent: 'center' },
  rows: { flexDirection: 'column', flexGrow: 1, paddingBottom: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 3 },
});
