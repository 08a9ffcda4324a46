import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList } from '@/components/firstAid/BulletList';
import { CallButton } from '@/components/firstAid/CallButton';
import { EmergencyCard } from '@/components/firstAid/EmergencyCard';
import { RashLink } from '@/components/firstAid/RashLink';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export default function DoctorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('firstAid.doctor.title')}>
      <EmergencyCard note={t('firstAid.doctor.emergencyNote')} />
      <Text>{t('firstAid.doctor.introduction')}</Text>
      <Card>
        <CardHeader icon="doctor" title={t('firstAid.doctor.signsTitle')} />
        <CardBody>
          <BulletList items={t('firstAid.doctor.signs', { returnObjects: true })} />
          <CallButton service="outOfHours" variant="secondary" />
          <Text variant="secondary">{t('firstAid.doctor.outOfHoursNote')}</Text>
        </CardBody>
      </Card>
      <RashLink />
      <Section title={t('firstAid.doctor.laterSection')}>
        <Notice
          icon="trend"
          title={t('firstAid.doctor.relapse.title')}
          message={t('firstAid.doctor.relapse.text')}
        />
        <Notice
          icon="calendar"
          title={t('firstAid.doctor.lateSigns.title')}
          message={t('firstAid.doctor.lateSigns.text')}
        />
      </Section>
    </Screen>
  );
}
