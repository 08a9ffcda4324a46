import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

interface MirroredProps {
  children: ReactNode;
}

/** Draws `children` and their reflection across x = 0. */
export function Mirrored({ children }: MirroredProps): ReactElement {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}
