import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import type { BiteSummary } from '@/lib/domain/entities';
import { getPickerTitleKey } from '@/lib/i18n/messageKeys';

import { BitePickerSheet } from './BitePickerSheet';
import { BiteRow } from './BiteRow';

interface BitePickerProps {
  bites: BiteSummary[];
  selectedBite: BiteSummary;
  onSelect: (biteId: string) => void;
}

/** Shows `selectedBite`; a tap opens the list of all bites. */
export function BitePicker({ bites, selectedBite, onSelect }: BitePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectBite(bite: BiteSummary): void {
    setIsOpen(false);
    onSelect(bite.id);
  }

  return (
    <>
      <BiteRow
        bite={selectedBite}
        accessory={<Icon name="chevronDown" size={16} />}
        accessibilityHint={t(getPickerTitleKey(bites))}
        onPress={() => setIsOpen(true)}
      />
      <BitePickerSheet
        isVisible={isOpen}
        bites={bites}
        selectedBiteId={selectedBite.id}
        onSelect={selectBite}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
