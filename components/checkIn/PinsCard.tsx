import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NumberedFigures } from '@/components/illustrations/body/NumberedFigures';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import type { Bite } from '@/lib/domain/entities';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';

import { NoSymptomsButton } from './NoSymptomsButton';
import { useIncludedBites } from './useCheckInState';

const FIGURE_HEIGHTS = { short: 120, regular: 156 };
const MIN_TEXT_WIDTH = 120;

interface PinsCardProps {
  bites: Bite[];
  scope: CheckInScope;
}

/** Shows where to look, above the one-tap answer, which never covers an undescribed rash. */
export function PinsCard({
  bites,
  scope: { personName, undescribedRashIds },
}: PinsCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const figureHeight = FIGURE_HEIGHTS[useIsShortWindow() ? 'short' : 'regular'];
  const includedBites = useIncludedBites(bites);
  const needsRashDescription = includedBites.some(({ id }) => undescribedRashIds.includes(id));
  const count = bites.length;
  const feelingQuestion =
    personName === null
      ? t('checkIn.look.feeling')
      : t('checkIn.look.feelingForPerson', { name: personName });
  const [title, message] = needsRashDescription
    ? [t('checkIn.describeRash.title'), t('checkIn.describeRash.message')]
    : [
        t('checkIn.look.title', { count }),
        `${t('checkIn.look.skin', { count })} ${feelingQuestion}`,
      ];
  return (
    <Card>
      <View style={styles.row}>
        <NumberedFigures
          locations={bites}
          height={figureHeight}
          description={t('checkIn.look.figure')}
        />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {!needsRashDescription && <NoSymptomsButton includedBites={includedBites} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
