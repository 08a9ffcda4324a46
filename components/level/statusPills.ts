import type { TFunction } from 'i18next';

import type { Tone } from '@/components/ui/tones';
import type { IconName } from '@/constants/icons';
import type { BiteSummary } from '@/lib/domain/entities';
import { needsRashDescription } from '@/lib/domain/rashRecords';
import { getLevelKey } from '@/lib/i18n/messageKeys';

import { LEVEL_ICONS } from './LevelIndicators';

type LevelFields = Pick<BiteSummary, 'timeBasis' | 'currentLevel' | 'latestCheckInAt'>;

interface StatusPill {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function getLevelPill(t: TFunction, bite: LevelFields): StatusPill {
  const { currentLevel, latestCheckInAt } = bite;
  const hasCheckIn = latestCheckInAt !== null;
  return {
    tone: needsRashDescription(bite) ? 'yellow' : currentLevel,
    icon: hasCheckIn ? LEVEL_ICONS[currentLevel] : 'clock',
    label: t(getLevelKey(currentLevel, hasCheckIn)),
  };
}

/** The level, with open advice before it or a doctor's visit after it. */
export function listStatusPills(t: TFunction, bite: BiteSummary): StatusPill[] {
  const { currentLevel, adviceLevel, isSeenByDoctor } = bite;
  const levelPill = getLevelPill(t, bite);
  if (adviceLevel !== null) {
    // The label of the red level already advises a doctor.
    return currentLevel === 'red'
      ? [levelPill]
      : [{ tone: adviceLevel, icon: 'doctor', label: t('advice.pills.open') }, levelPill];
  }
  return isSeenByDoctor
    ? [levelPill, { tone: 'neutral', icon: 'doctor', label: t('advice.pills.closed') }]
    : [levelPill];
}
