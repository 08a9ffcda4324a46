import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';

import { CallButton } from './CallButton';

interface CallButtonsProps {
  /** The variant of the 116 117 button. Use `surface` on a tinted panel. */
  variant?: 'secondary' | 'surface';
}

export function CallButtons({ variant = 'secondary' }: CallButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <CallButton service="outOfHours" variant={variant} />
      <CallButton service="emergency" variant="danger" />
    </ButtonRow>
  );
}
