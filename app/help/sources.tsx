import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ExternalLinkRow } from '@/components/ui/ExternalLinkRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { MEDICAL_SOURCES, SOURCE_TOPICS } from '@/constants/medicalSources';

export default function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('firstAid.sources.title')}>
      <Notice
        tone="accent"
        title={t('firstAid.sources.reviewTitle')}
        message={t('firstAid.sources.reviewText')}
      />
      {SOURCE_TOPICS.map((topic) => (
        <Section key={topic} title={t(`firstAid.sources.topics.${topic}`)}>
          <Card>
            {MEDICAL_SOURCES[topic].map(({ publisher, title, url }) => (
              <ExternalLinkRow key={url} title={publisher} subtitle={title} url={url} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
