import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getPlaceName, type Place } from '@/lib/domain/risk/places';
import { listPlaceDetails } from '@/lib/i18n/formatRisk';

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { designated } = place.district;
  const name = getPlaceName(place);
  const details = listPlaceDetails(t, place);
  const status = t(designated ? 'risk.picker.designated' : 'risk.picker.undesignated');
  return (
    <Touchable
      aria-label={[name, ...details, status].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text variant="bodyStrong">{name}</Text>
        <Pill tone={designated ? 'accent' : 'neutral'} label={status} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
