import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `segments` fills the width with one shared track. `compact` fits four short chips in a row. */
  variant?: 'chips' | 'compact' | 'segments';
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'chips',
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isSegmented = variant === 'segments';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isSegmented && styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              variant === 'compact' && styles.compact,
              isSegmented && styles.segment,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="secondaryStrong" color={isSelected ? 'onAccent' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  track: { gap: 0, padding: 3, borderRadius: RADIUS.button, backgroundColor: colors.surfaceRaised },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    // At most three chips share a row.
    minWidth: '31%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  compact: { flexGrow: 0, minWidth: '22.5%' },
  segment: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.thumbnail },
  selected: { backgroundColor: colors.accent },
}));
