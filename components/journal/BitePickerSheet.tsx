import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Separator } from '@/components/ui/Separator';
import { ListSheet } from '@/components/ui/Sheet';
import type { SheetState } from '@/components/ui/SheetModal';
import { SPACING } from '@/constants/layout';
import type { BiteSummary } from '@/lib/domain/entities';
import { getPickerTitleKey } from '@/lib/i18n/messageKeys';

import { BiteRow } from './BiteRow';

interface BitePickerSheetProps extends SheetState {
  title?: string;
  bites: BiteSummary[];
  selectedBiteId?: string;
  /** Shown above the bites. */
  header?: ReactElement;
  onSelect: (bite: BiteSummary) => void;
}

export function BitePickerSheet({
  title,
  bites,
  selectedBiteId,
  header,
  onSelect,
  ...sheetState
}: BitePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet {...sheetState} title={title ?? t(getPickerTitleKey(bites))}>
      <FlashList
        data={bites}
        keyExtractor={(bite) => bite.id}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <BiteRow
              bite={item}
              isSelected={item.id === selectedBiteId}
              accessory={
                selectedBiteId === undefined ? undefined : (
                  <RadioIndicator isSelected={item.id === selectedBiteId} />
                )
              }
              onPress={() => onSelect(item)}
            />
          </View>
        )}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
});
