import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskProgress } from '@/components/states/TaskProgress';
import type { ReportProgress } from '@/lib/services/report';

/** The printer reports no progress, so the bar stays at a fixed value while it runs. */
const PHASE_END_VALUES = { photos: 0.75, printing: 0.9 };

interface ExportProgressProps {
  progress: ReportProgress;
}

export function ExportProgress({ progress }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const fraction = progress.phase === 'photos' ? progress.photoNumber / progress.photoCount : 1;
  return (
    <TaskProgress
      label={t(`report.export.progress.${progress.phase}`, progress)}
      progress={PHASE_END_VALUES[progress.phase] * fraction}
    />
  );
}
