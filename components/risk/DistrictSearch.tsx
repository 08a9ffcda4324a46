import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationScene } from '@/components/illustrations/states/LocationScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Separator } from '@/components/ui/Separator';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { createDistrictSearch } from '@/lib/domain/risk/districtSearch';

import { DistrictRow } from './DistrictRow';

interface DistrictSearchProps {
  onSelect: (district: RiskDistrict) => void;
}

export function DistrictSearch({ onSelect }: DistrictSearchProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<RiskDistrict>>(null);
  const [searchDistricts] = useState(createDistrictSearch);
  const [query, setQuery] = useState('');

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.searchField}>
        <TextField
          label={t('risk.picker.search')}
          placeholder={t('risk.picker.placeholder')}
          value={query}
          onChangeText={changeQuery}
          autoFocus
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      <FlashList
        ref={listRef}
        data={searchDistricts(query)}
        keyExtractor={(district) => district.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // By default the list follows its first visible row, which would hide better matches.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => <DistrictRow district={item} onPress={() => onSelect(item)} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<LocationScene />}
            title={t('risk.picker.noMatchTitle')}
            message={t('risk.picker.noMatch')}
          >
            <Button
              variant="secondary"
              label={t('risk.picker.showAll')}
              onPress={() => changeQuery('')}
            />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
