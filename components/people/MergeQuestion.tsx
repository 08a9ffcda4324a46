import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveQuestion } from '@/components/form/useSaveQuestion';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { findMergeTarget } from '@/lib/domain/personName';
import type { PersonFormValues } from '@/lib/domain/personSchema';
import { usePersons } from '@/lib/hooks/useJournalQueries';

interface MergeQuestionProps {
  personKey: string;
}

export function MergeQuestion({ personKey }: MergeQuestionProps): ReactElement {
  const { t } = useTranslation();
  const typedName = useWatch<PersonFormValues, 'personName'>({ name: 'personName' });
  const name = findMergeTarget(usePersons().data ?? [], personKey, typedName)?.name;
  const { sheetState, confirmSave } = useSaveQuestion(() => name !== undefined);
  return (
    <ConfirmationDialog
      {...sheetState}
      isDestructive={false}
      icon="people"
      title={t('people.merge.title', { name })}
      message={t('people.merge.message', { name })}
      confirmLabel={t('people.merge.confirm')}
      onConfirm={confirmSave}
    />
  );
}
