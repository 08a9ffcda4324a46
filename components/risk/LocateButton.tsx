import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/lib/hooks/useDependencies';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';
import { ignoreFailure } from '@/lib/services/ignoreFailure';

interface LocateButtonProps {
  lookup: RiskLookup;
  isCompact?: boolean;
}

/** The next step towards a position: locate, retry or open the system settings. */
export function LocateButton({ lookup, isCompact }: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies();
  const { state, startLocating } = lookup;
  const appearance = { variant: 'secondary', isCompact } as const;

  switch (state) {
    case 'idle':
      return (
        <Button
          {...appearance}
          icon="locate"
          label={t('risk.actions.locate')}
          onPress={startLocating}
        />
      );
    case 'locating':
      return (
        <Button {...appearance} isBusy label={t('risk.actions.locating')} onPress={startLocating} />
      );
    case 'servicesOff':
    case 'timeout':
    case 'unavailable':
      return (
        <Button {...appearance} icon="retry" label={t('common.retry')} onPress={startLocating} />
      );
    case 'denied':
      return (
        <Button
          {...appearance}
          icon="settings"
          label={t('common.openSystemSettings')}
          onPress={() => void ignoreFailure(openSystemSettings())}
        />
      );
    case 'geometry':
      return null;
  }
}
