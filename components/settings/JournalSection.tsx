import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { DefaultPersonSheet } from './DefaultPersonSheet';

const LINKS = [
  { icon: 'document', messageGroup: 'settings.export', href: '/export' },
  { icon: 'share', messageGroup: 'backup.save', href: '/data/backup' },
  { icon: 'restore', messageGroup: 'backup.restore', href: '/data/restore' },
] as const;

interface JournalSectionProps {
  defaultPersonName: string;
}

export function JournalSection({ defaultPersonName }: JournalSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingPerson, setIsEditingPerson] = useState(false);
  return (
    <Section title={t('settings.journalSection')}>
      <Card>
        <ListRow
          icon="person"
          title={t('settings.defaultPerson.title')}
          subtitle={defaultPersonName || t('settings.defaultPerson.none')}
          onPress={() => setIsEditingPerson(true)}
        />
        {LINKS.map(({ icon, messageGroup, href }) => (
          <ListRow
            key={href}
            icon={icon}
            title={t(`${messageGroup}.title`)}
            subtitle={t(`${messageGroup}.subtitle`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
      {isEditingPerson && (
        <DefaultPersonSheet
          personName={defaultPersonName}
          onClose={() => setIsEditingPerson(false)}
        />
      )}
    </Section>
  );
}
