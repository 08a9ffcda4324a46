import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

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
  return (
    <Section title={t('settings.journalSection')}>
      <Card>
        <ListRow
          icon="people"
          title={t('people.title')}
          subtitle={
            defaultPersonName
              ? t('settings.defaultPerson', { name: defaultPersonName })
              : t('settings.noDefaultPerson')
          }
          onPress={() => router.navigate('/people')}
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
    </Section>
  );
}
