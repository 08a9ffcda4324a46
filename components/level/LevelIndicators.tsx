import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import type { IconName } from '@/constants/icons';
import type { Level } from '@/lib/domain/entities';
import { getLevelKey } from '@/lib/i18n/messageKeys';

const LEVEL_ICONS: Record<Level, IconName> = {
  green: 'checkCircleFilled',
  yellow: 'eyeFilled',
  red: 'warningFilled',
};

interface LevelIconProps {
  level: Level;
  size?: number;
}

export function LevelIcon({ level, size = 24 }: LevelIconProps): ReactElement {
  return <Icon name={LEVEL_ICONS[level]} size={size} color={level} />;
}

interface LevelPillProps {
  level: Level;
  checkInCount: number;
}

export function LevelPill({ level, checkInCount }: LevelPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      tone={level}
      icon={checkInCount > 0 ? LEVEL_ICONS[level] : 'clock'}
      label={t(getLevelKey(level, checkInCount))}
    />
  );
}
