import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import type { Level } from '@/lib/domain/entities';

export const LEVEL_ICONS: Record<Level, IconName> = {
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
