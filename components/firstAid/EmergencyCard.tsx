import type { ReactElement } from 'react';

import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { CallButton } from './CallButton';
import { EmergencySigns } from './EmergencySigns';

interface EmergencyCardProps {
  note?: string;
}

export function EmergencyCard({ note }: EmergencyCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <CardBody>
        <EmergencySigns />
        <CallButton service="emergency" variant="danger" />
        {note !== undefined && <Text variant="secondary">{note}</Text>}
      </CardBody>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.redSoft },
}));
