import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

import { StepNote } from './StepNote';

interface IllustratedCardProps {
  illustration: ReactNode;
  title: string;
  text: string;
  caution?: string;
}

export function IllustratedCard({
  illustration,
  title,
  text,
  caution,
}: IllustratedCardProps): ReactElement {
  return (
    <Card>
      {illustration}
      <CardBody>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
        {caution !== undefined && <StepNote kind="caution" message={caution} />}
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
});
