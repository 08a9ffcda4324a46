import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardBody } from '@/components/ui/Card';
import { ExternalLinkRow } from '@/components/ui/ExternalLinkRow';
import { Text } from '@/components/ui/Text';
import type { Licence } from '@/constants/licences';

interface LicenceCardProps {
  licence: Licence;
}

export function LicenceCard({ licence }: LicenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, url, works } = licence;
  return (
    <Card>
      <ExternalLinkRow title={name} subtitle={t('about.licences.readText')} url={url} />
      <CardBody>
        {works.map(({ title, credit }) => (
          <View key={title} accessible>
            <Text variant="secondaryStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {credit}
            </Text>
          </View>
        ))}
      </CardBody>
    </Card>
  );
}
