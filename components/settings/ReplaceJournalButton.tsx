import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useSheet } from '@/components/ui/useSheet';

interface ReplaceJournalButtonProps {
  onConfirm: () => void;
}

export function ReplaceJournalButton({ onConfirm }: ReplaceJournalButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sheetState, openSheet, closeSheet } = useSheet();
  return (
    <>
      <Button variant="danger" label={t('backup.replace.action')} onPress={openSheet} />
      <ConfirmationDialog
        {...sheetState}
        icon="warningFilled"
        title={t('backup.replace.question')}
        message={t('backup.replace.consequence')}
        confirmLabel={t('backup.replace.confirm')}
        onConfirm={() => closeSheet(onConfirm)}
      />
    </>
  );
}
