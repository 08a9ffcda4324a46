import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface InsetCardProps {
  children: ReactNode;
}

/** Grouped rows inside a card or sheet, in the colour and shape of a form field. */
export function InsetCard({ children }: InsetCardProps): ReactElement {
  return <Card style={useStyles().card}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.thumbnail, backgroundColor: colors.surfaceRaised },
}));
