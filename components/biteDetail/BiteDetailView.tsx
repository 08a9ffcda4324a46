import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AnalysesCard } from '@/components/analysis/AnalysesCard';
import { ExportPdfButton } from '@/components/export/ExportPdfButton';
import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { CareAdvice, EmergencyAdvice } from '@/components/level/CareAdvice';
import { StoredRiskCard } from '@/components/risk/StoredRiskCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { BiteDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { Task } from '@/lib/hooks/useTask';

import { BiteStats } from './BiteStats';
import { DetailsCard } from './DetailsCard';
import { PhotosCard } from './PhotosCard';
import { TimelineCard } from './TimelineCard';
import { TrendCard } from './TrendCard';

interface BiteDetailViewProps {
  bite: BiteDetail;
  deleteTask: Task<void, void>;
}

export function BiteDetailView({ bite, deleteTask }: BiteDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const params = { biteId: bite.id };
  const isRed = bite.currentLevel === 'red';
  const hasCheckIns = bite.checkIns.length > 0;
  const date = formatDate(bite.bittenAt);
  const subtitleParts = [
    bite.bodySiteText,
    bite.personName,
    bite.isBiteTimeUnknown ? t('journal.foundOn', { date }) : date,
  ];

  // The advice is at the top, and must be in view after a check-in changes it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [bite.checkIns]);

  // Further ticks are recorded right after the first, so this row is near the top until a check-in.
  const anotherTickRow = (
    <ListRow
      icon="copy"
      title={t('biteDetail.addAnotherTick')}
      subtitle={t('biteDetail.addAnotherTickHint')}
      onPress={() => router.navigate({ pathname: '/bite/new', params: { sourceBiteId: bite.id } })}
    />
  );
  return (
    <Screen
      title={t('biteDetail.title')}
      scrollRef={scrollRef}
      headerAction={
        <TextButton
          label={t('common.edit')}
          onPress={() => router.navigate({ pathname: '/bite/[biteId]/edit', params })}
        />
      }
      footer={
        <ButtonRow>
          {/* The doctor panel of a red bite holds this button. */}
          {!isRed && <ExportPdfButton biteId={bite.id} variant="secondary" />}
          <Button
            variant={isRed ? 'secondary' : 'primary'}
            label={t('biteDetail.addCheckIn')}
            onPress={() => router.navigate({ pathname: '/bite/[biteId]/check-in', params })}
          />
        </ButtonRow>
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t(`terms.bodySites.${bite.bodySite}`)}
        </Text>
        <Text color="textSecondary">{subtitleParts.filter(Boolean).join(' · ')}</Text>
      </View>
      <CareAdvice checkIns={bite.checkIns} />
      <EmergencyAdvice checkIns={bite.checkIns} />
      <BiteStats bite={bite} />
      {!hasCheckIns && <Card>{anotherTickRow}</Card>}
      <TrendCard bite={bite} />
      {bite.photos.length > 0 && <PhotosCard bite={bite} />}
      <AnalysesCard analyses={bite.analyses} />
      <StoredRiskCard location={bite} />
      {hasCheckIns && <TimelineCard bite={bite} />}
      <DetailsCard bite={bite} />
      <Card>
        {hasCheckIns && anotherTickRow}
        <DeleteRecordRow messageGroup="biteDetail" deleteTask={deleteTask} />
      </Card>
    </Screen>
  );
}
