import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getPlaceIndex } from '@/lib/domain/risk/placeIndex';
import { DISTRICT_PLACES, type Place } from '@/lib/domain/risk/places';
import { isPostcode, searchPlaces } from '@/lib/domain/risk/placeSearch';

import { NoPlaceFound } from './NoPlaceFound';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  query: string;
  onSelect: (place: Place) => void;
}

/** The places for `query`, or all districts while it is blank. */
export const PlaceList = memo(function PlaceList({
  query,
  onSelect,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Place>>(null);
  const { matches, suggestions } =
    query.trim() === ''
      ? { matches: DISTRICT_PLACES, suggestions: [] }
      : searchPlaces(getPlaceIndex(), query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={[...matches, ...suggestions]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible row, which would hide better matches.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      renderItem={({ item, index }) => (
        <>
          {index === matches.length && (
            <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
              {t('risk.picker.suggestions')}
            </Text>
          )}
          <PlaceRow place={item} onPress={() => onSelect(item)} />
        </>
      )}
      ListEmptyComponent={<NoPlaceFound cause={isPostcode(query) ? 'postcode' : 'noMatch'} />}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
