import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/lib/hooks/useDependencies';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';
import { useTask } from '@/lib/hooks/useTask';

const RETRY_ACTION = { icon: 'retry', labelKey: 'common.retry' } as const;
const LOCATING_ACTION = { icon: 'locate', labelKey: 'risk.actions.locating' } as const;
const ACTIONS_BY_STATE = {
  idle: { icon: 'locate', labelKey: 'risk.actions.locate' },
  locating: LOCATING_ACTION,
  refining: LOCATING_ACTION,
  denied: { icon: 'settings', labelKey: 'common.openSystemSettings' },
  servicesOff: RETRY_ACTION,
  timeout: RETRY_ACTION,
  unavailable: RETRY_ACTION,
} as const;

interface LocateButtonProps {
  lookup: RiskLookup;
  variant?: 'secondary' | 'surface';
}

/** The next step towards a position. There is none when the geometry is unreadable. */
export function LocateButton({
  lookup,
  variant = 'secondary',
}: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies();
  const systemSettingsTask = useTask(openSystemSettings);
  const { state, startLocating } = lookup;
  if (state === 'geometry') {
    return null;
  }
  const { icon, labelKey } = ACTIONS_BY_STATE[state];
  return (
    <Button
      isCompact
      variant={variant}
      icon={icon}
      label={t(labelKey)}
      isBusy={state === 'locating' || state === 'refining'}
      onPress={state === 'denied' ? systemSettingsTask.runTask : startLocating}
    />
  );
}
