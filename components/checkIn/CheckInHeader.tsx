import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExpansion } from '@/components/form/CollapsibleFields';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Bite } from '@/lib/domain/entities';
import type { Time } from '@/lib/domain/recordedTime';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';

import { useCheckInTime, useIncludedBites } from './useCheckInState';

interface CheckInHeaderProps {
  bites: Bite[];
  personName: string | null;
  onTimeChange: (time: Time) => void;
}

/** The question, and a line with the number of bites and the time, which opens the time fields. */
export function CheckInHeader({
  bites,
  personName,
  onTimeChange,
}: CheckInHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentDateTime } = useFormatters();
  const { time, now, isToday } = useCheckInTime();
  const includedBites = useIncludedBites(bites);
  const {
    field: { ref, onChange },
    fieldState,
  } = useController<CheckInFormValues, 'at'>({ name: 'at' });
  const { isExpanded, toggleExpansion } = useExpansion(false, fieldState.invalid);
  const messageGroup = isToday ? 'checkIn.today' : 'checkIn.pastDay';
  const timeText = formatRecentDateTime(time, now);

  function changeTime(newTime: Time): void {
    onTimeChange(newTime);
    onChange(newTime);
  }

  return (
    <FieldAnchor ref={ref}>
      <Text role="heading" variant="title">
        {personName === null
          ? t(`${messageGroup}.question`)
          : t(`${messageGroup}.questionForPerson`, { name: personName })}
      </Text>
      <Touchable
        aria-label={`${t('checkIn.when')}: ${timeText}`}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={[styles.timeLine, !isExpanded && styles.collapsedTimeLine]}
      >
        {includedBites.length > 1 && (
          <Text color="textSecondary">{`${formatRecordCount(t, includedBites)} ·`}</Text>
        )}
        <Text variant="bodyStrong" color="accent">
          {timeText}
        </Text>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={14} />
      </Touchable>
      {isExpanded && (
        <DateTimeInput
          label={t('checkIn.when')}
          value={time}
          error={fieldState.error}
          onChange={changeTime}
        />
      )}
    </FieldAnchor>
  );
}

// The negative margins offset the height that the touch target adds to the line.
const styles = StyleSheet.create({
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  collapsedTimeLine: { marginBottom: -SPACING.sm },
});
