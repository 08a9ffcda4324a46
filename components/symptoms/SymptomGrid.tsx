import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { CheckInDetail } from '@/lib/domain/entities';
import { buildSymptomHistories } from '@/lib/domain/symptomHistory';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { SeverityCell } from './SeverityCell';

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
  const histories = buildSymptomHistories(checkIns);
  // Both halves need equal row heights, so the height follows the font scale instead of the text.
  const nameStyle = [styles.name, { height: ROW_HEIGHT * fontScale }];
  const cellStyle = [styles.cell, { width: columnWidth, height: ROW_HEIGHT * fontScale }];

  function formatCellLabel(rowName: string, at: string, value: string): string {
    return `${rowName}, ${formatShortDate(at)}: ${value}`;
  }

  return (
    <View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.names}>
          <View style={nameStyle} />
          <View style={nameStyle}>
            <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
              {t('overview.overall')}
            </Text>
          </View>
          {histories.map(({ code }) => (
            <View key={code} style={nameStyle}>
              <Text
                variant="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                adjustsFontSizeToFit
              >
                {t(`terms.symptoms.${code}`)}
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
            {checkIns.map(({ id, at }) => (
              <View key={id} style={cellStyle}>
                <Text variant="caption" color="textSecondary" align="center">
                  {formatShortDate(at).replace(' ', '\n')}
                </Text>
              </View>
            ))}
          </View>
          <View style={styles.row}>
            {checkIns.map(({ id, at, level }) => (
              <View
                key={id}
                accessible
                aria-label={formatCellLabel(t('overview.overall'), at, t(`terms.levels.${level}`))}
                style={cellStyle}
              >
                <LevelIcon level={level} />
              </View>
            ))}
          </View>
          {histories.map(({ code, entries }) => (
            <View key={code} style={styles.row}>
              {entries.map(({ checkIn, severity }) => (
                <View
                  key={checkIn.id}
                  accessible
                  aria-label={formatCellLabel(
                    t(`terms.symptoms.${code}`),
                    checkIn.at,
                    severity ? t(`terms.severities.grade${severity}`) : t('overview.absent'),
                  )}
                  style={cellStyle}
                >
                  <SeverityCell severity={severity} />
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
