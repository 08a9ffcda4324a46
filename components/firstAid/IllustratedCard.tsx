import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

import { Explanation, type ExplanationProps } from './Explanation';

interface IllustratedCardProps extends ExplanationProps {
  illustration: ReactNode;
}

export function IllustratedCard({
  illustration,
  ...explanation
}: IllustratedCardProps): ReactElement {
  const isTextFirst = useHasLargeText();
  return (
    <Card>
      {!isTextFirst && illustration}
      <Explanation {...explanation} />
      {isTextFirst && illustration}
    </Card>
  );
}
