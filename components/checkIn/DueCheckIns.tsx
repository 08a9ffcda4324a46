import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { addSavedCheckIn } from '@/lib/hooks/useSavedCheckIns';
import type { SavedCheckIn } from '@/lib/services/checkIns';

import { AdviceStep } from './AdviceStep';
import { CheckInForm } from './CheckInForm';

interface DueCheckInsProps {
  /** One for each person who is due. */
  scopes: CheckInScope[];
}

/** Asks about one person after the other. Advice to see a doctor is shown before the next one. */
export function DueCheckIns({ scopes }: DueCheckInsProps): ReactElement | null {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const openTab = useOpenTab();
  const [personIndex, setPersonIndex] = useState(0);
  const [adviceBiteId, setAdviceBiteId] = useState<string>();
  const [scope, nextScope] = scopes.slice(personIndex);
  const [firstDueBiteId, ...otherDueBiteIds] = scopes.flatMap(({ sourceBiteIds }) => sourceBiteIds);

  function showNextPerson(): void {
    if (nextScope) {
      setAdviceBiteId(undefined);
      setPersonIndex(personIndex + 1);
    } else {
      openTab('/');
    }
  }

  function handleSaved({ groupId, biteIds, needsDoctor }: SavedCheckIn): void {
    addSavedCheckIn(groupId);
    if (firstDueBiteId !== undefined && otherDueBiteIds.length === 0) {
      openBite(firstDueBiteId);
      return;
    }
    if (needsDoctor) {
      setAdviceBiteId(biteIds[0]);
    } else {
      showNextPerson();
    }
  }

  if (adviceBiteId !== undefined) {
    return (
      <AdviceStep
        biteId={adviceBiteId}
        actionLabel={t(nextScope ? 'checkIn.nextPerson' : 'common.done')}
        onContinue={showNextPerson}
      />
    );
  }
  const position = scopes.length > 1 && (
    <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {t('checkIn.position', { number: personIndex + 1, total: scopes.length })}
    </Text>
  );
  return scope ? (
    <CheckInForm
      key={personIndex}
      title={t('checkIn.title')}
      scope={scope}
      fromReminder
      headerAction={position}
      onSaved={handleSaved}
    />
  ) : null;
}
