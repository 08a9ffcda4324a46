import type { ReactElement } from 'react';

import { BiteMark } from './BiteMark';
import { Part, type PartProps } from './Part';
import { Tick } from './Tick';

/** A tick on its bite mark. The origin is the puncture. */
export function AttachedTick(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <BiteMark />
      <Tick isAttached />
    </Part>
  );
}
