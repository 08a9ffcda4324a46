import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Separator } from '@/components/ui/Separator';
import { ListSheet } from '@/components/ui/Sheet';
import type { BiteSummary } from '@/lib/domain/entities';

import { BiteRow } from './BiteRow';

interface BitePickerSheetProps {
  isVisible: boolean;
  title: string;
  bites: BiteSummary[];
  /** Shown above the bites. */
  header?: ReactElement;
  onSelect: (bite: BiteSummary) => void;
  onClose: () => void;
}

export function BitePickerSheet({
  isVisible,
  title,
  bites,
  header,
  onSelect,
  onClose,
}: BitePickerSheetProps): ReactElement {
  return (
    <ListSheet isVisible={isVisible} title={title} onClose={onClose}>
      <FlashList
        data={bites}
        keyExtractor={(bite) => bite.id}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => <BiteRow bite={item} onPress={() => onSelect(item)} />}
      />
    </ListSheet>
  );
}
