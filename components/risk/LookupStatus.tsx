import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { LookupState } from '@/lib/hooks/useRiskLookup';

const STATE_ICONS: Record<Exclude<LookupState, 'idle'>, IconName> = {
  locating: 'locate',
  refining: 'locate',
  denied: 'lock',
  servicesOff: 'settings',
  timeout: 'clock',
  unavailable: 'help',
  geometry: 'map',
};

interface LookupStatusProps {
  state: LookupState;
  /** An action below the message. */
  children?: ReactNode;
}

export function LookupStatus({ state, children }: LookupStatusProps): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(state === 'idle' ? undefined : t(`risk.lookupStates.${state}.title`));
  if (state === 'idle') {
    return null;
  }
  return (
    <Notice
      tone={state === 'locating' ? 'neutral' : 'accent'}
      icon={STATE_ICONS[state]}
      title={t(`risk.lookupStates.${state}.title`)}
      message={t(`risk.lookupStates.${state}.message`)}
    >
      {children}
    </Notice>
  );
}
