import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { getPlaceIndex } from '@/lib/domain/risk/placeIndex';
import type { Place } from '@/lib/domain/risk/places';

import { PlaceList } from './PlaceList';

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
}

/** The field is uncontrolled and the list is deferred, so typing never waits for the search. */
export function PlaceSearch({ onSelect }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  // Builds the index after the sheet's first frame, while the keyboard opens.
  useEffect(() => {
    const timeoutId = setTimeout(getPlaceIndex);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      <View style={styles.searchField}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <TextField
            label={t('risk.picker.search')}
            placeholder={t('risk.picker.placeholder')}
            onChangeText={setQuery}
            autoFocus
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
        </MaxFontScaleContext>
      </View>
      <PlaceList query={deferredQuery} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
