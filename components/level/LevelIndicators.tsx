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
  hasCheckIn: boolean;
}

export function LevelPill({ level, hasCheckIn }: LevelPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      tone={level}
      icon={hasCheckIn ? LEVEL_ICONS[level] : 'clock'}
      label={t(getLevelKey(level, hasCheckIn))}
    />
  );
}
