import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetState } from '@/components/ui/SheetModal';
import { SheetQuestion } from '@/components/ui/SheetQuestion';
import type { Bite } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface RashGoneSheetProps extends SheetState {
  rashes: Bite[];
  onConfirm: () => void;
}

/** Returning to the form is the primary action, because a rash seldom goes before its first check-in. */
export function RashGoneSheet({
  rashes,
  onConfirm,
  ...sheetState
}: RashGoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBodySite } = useFormatters();
  const footer = (
    <>
      <Button label={t('checkIn.noRashQuestion.cancel')} onPress={sheetState.onClose} />
      <Button variant="secondary" label={t('checkIn.noRashQuestion.confirm')} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet {...sheetState} footer={footer}>
      <SheetQuestion
        icon="help"
        title={t('checkIn.noRashQuestion.title')}
        message={t('checkIn.noRashQuestion.message', {
          sites: rashes.map(formatBodySite).join('; '),
        })}
      />
    </Sheet>
  );
}
