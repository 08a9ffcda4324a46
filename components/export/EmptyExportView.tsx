import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportScene } from '@/components/illustrations/states/ReportScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function EmptyExportView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('report.export.title')}
      footer={
        <Button
          isDisabled
          icon="share"
          label={t('report.export.generatePdf')}
          onPress={() => undefined}
        />
      }
    >
      <EmptyState
        illustration={<ReportScene />}
        title={t('journal.empty.title')}
        message={t('report.export.emptyMessage')}
      >
        <Button
          variant="secondary"
          icon="add"
          label={t('report.export.recordBite')}
          onPress={() => router.navigate('/bite/new')}
        />
      </EmptyState>
    </Screen>
  );
}
