import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { QueryScreen } from '@/components/states/QueryScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { NEW_PERSON_KEY } from '@/lib/domain/personSchema';
import { useServiceQuery } from '@/lib/hooks/useServiceQuery';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';
import { loadPersonProfiles, type PersonProfile } from '@/lib/services/personProfiles';

function openPerson(personId: string): void {
  router.navigate({ pathname: '/people/[personId]', params: { personId } });
}

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const profilesQuery = useServiceQuery(['personProfiles'], loadPersonProfiles);
  const title = t('people.title');

  function renderRow({ key, person, bites, isDefault }: PersonProfile): ReactElement {
    const subtitleParts = [formatRecordCount(t, bites), isDefault && t('people.isDefault')];
    return (
      <ListRow
        key={key}
        icon="person"
        title={person?.name ?? t('people.unnamed')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onPress={() => openPerson(key)}
      />
    );
  }

  return (
    <QueryScreen title={title} query={profilesQuery}>
      {(profiles) => (
        <Screen
          title={title}
          footer={
            <Button icon="add" label={t('people.add')} onPress={() => openPerson(NEW_PERSON_KEY)} />
          }
        >
          {profiles.length === 0 ? (
            <EmptyState
              illustration={<EmptyJournalScene />}
              title={t('people.emptyTitle')}
              message={t('people.emptyMessage')}
            />
          ) : (
            <>
              <Card>{profiles.map(renderRow)}</Card>
              <Text variant="secondary" color="textSecondary">
                {t('people.editingHint')}
              </Text>
            </>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
