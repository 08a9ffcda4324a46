import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { MaxFontScaleContext, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { Time } from '@/lib/domain/recordedTime';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface StepPositionProps {
  position: string;
  /** Confirms the time that "The tick is out" has just taken. */
  removedAt: Time | null | undefined;
}

export function StepPosition({ position, removedAt }: StepPositionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View style={styles.row}>
        <Text variant="overline" color="accent">
          {position}
        </Text>
        {removedAt && (
          <Pill
            tone="accent"
            icon="checkCircleFilled"
            label={t('guides.answers.removedAt', { time: formatTime(removedAt) })}
          />
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
