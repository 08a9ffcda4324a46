import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AnalysesCard } from '@/components/analysis/AnalysesCard';
import { ExportPdfButton } from '@/components/export/ExportPdfButton';
import { CallButton } from '@/components/firstAid/CallButton';
import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { StoredRiskCard } from '@/components/risk/StoredRiskCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { isRashRecord } from '@/lib/domain/rashRecords';
import type { Task } from '@/lib/hooks/useTask';
import type { BiteFollowUp } from '@/lib/services/followUp';

import { BiteHeading } from './BiteHeading';
import { BiteStats } from './BiteStats';
import { BiteStatus } from './BiteStatus';
import { DetailsCard } from './DetailsCard';
import { PhotosCard } from './PhotosCard';
import { TimelineCard } from './TimelineCard';
import { TrendCard } from './TrendCard';

interface BiteDetailViewProps {
  bite: BiteFollowUp;
  deleteTask: Task<void, void>;
}

export function BiteDetailView({ bite, deleteTask }: BiteDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const params = { biteId: bite.id };
  const hasOpenAdvice = bite.openAdvice.length > 0;
  const isRash = isRashRecord(bite);
  const messageGroup = isRash ? 'biteDetail.rash' : 'biteDetail';
  const hasCheckIns = bite.checkIns.length > 0;

  // The advice is at the top, and must be in view after a check-in changes it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [bite.checkIns, bite.openAdvice]);

  // Further ticks are recorded right after the first, so this row is near the top until a check-in.
  const anotherTickRow = !isRash && (
    <ListRow
      icon="copy"
      title={t('biteDetail.addAnotherTick')}
      subtitle={t('biteDetail.addAnotherTickHint')}
      onPress={() => router.navigate({ pathname: '/bite/new', params: { sourceBiteId: bite.id } })}
    />
  );
  return (
    <Screen
      title={t(`${messageGroup}.title`)}
      scrollRef={scrollRef}
      headerAction={
        <TextButton
          label={t('common.edit')}
          onPress={() => router.navigate({ pathname: '/bite/[biteId]/edit', params })}
        />
      }
      footer={
        <ButtonRow>
          {bite.isPossibleEmergency && <CallButton service="emergency" variant="danger" />}
          {/* The doctor panel holds this button. */}
          {!hasOpenAdvice && <ExportPdfButton biteId={bite.id} variant="secondary" />}
          <Button
            variant={hasOpenAdvice ? 'secondary' : 'primary'}
            label={t('biteDetail.addCheckIn')}
            onPress={() => router.navigate({ pathname: '/bite/[biteId]/check-in', params })}
          />
        </ButtonRow>
      }
    >
      <BiteHeading bite={bite} />
      <BiteStatus bite={bite} />
      <BiteStats bite={bite} />
      {!hasCheckIns && anotherTickRow && <Card>{anotherTickRow}</Card>}
      <TrendCard bite={bite} />
      {bite.photos.length > 0 && <PhotosCard bite={bite} />}
      <AnalysesCard analyses={bite.analyses} />
      <StoredRiskCard location={bite} />
      {(hasCheckIns || bite.doctorVisits.length > 0) && <TimelineCard bite={bite} />}
      <DetailsCard bite={bite} />
      <Card>
        {hasCheckIns && anotherTickRow}
        <ListRow
          icon="doctor"
          title={t('doctorVisit.add')}
          onPress={() =>
            router.navigate({
              pathname: '/doctor-visit',
              params: { personId: bite.personId ?? undefined },
            })
          }
        />
        <DeleteRecordRow messageGroup={messageGroup} deleteTask={deleteTask} />
      </Card>
    </Screen>
  );
}
