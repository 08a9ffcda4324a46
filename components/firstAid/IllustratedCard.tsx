import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';

import { Explanation, type ExplanationProps } from './Explanation';

interface IllustratedCardProps extends ExplanationProps {
  illustration: ReactNode;
}

export function IllustratedCard({
  illustration,
  ...explanation
}: IllustratedCardProps): ReactElement {
  return (
    <Card>
      {illustration}
      <Explanation {...explanation} />
    </Card>
  );
}
