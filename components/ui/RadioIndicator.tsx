import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface RadioIndicatorProps {
  isSelected: boolean;
}

export function RadioIndicator({ isSelected }: RadioIndicatorProps): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkCircleFilled' : 'circle'}
      size={24}
      color={isSelected ? 'accent' : 'outline'}
    />
  );
}
