import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';

interface TickIntactChoiceProps {
  /** Null is "Not sure". Undefined selects nothing. */
  value: boolean | null | undefined;
  onChange: (tickIntact: boolean | null) => void;
}

export function TickIntactChoice({ value, onChange }: TickIntactChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      variant="segments"
      label={t('biteForm.tickIntact')}
      options={[
        { value: true, label: t('biteForm.yes') },
        { value: false, label: t('biteForm.no') },
        { value: null, label: t('biteForm.notSure') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
