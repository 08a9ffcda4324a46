import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

import { StepNote } from './StepNote';

export interface ExplanationProps {
  title?: string;
  text: string;
  caution?: string;
  action?: ReactNode;
}

/** The body of a card, below its drawing. */
export function Explanation({ title, text, caution, action }: ExplanationProps): ReactElement {
  return (
    <CardBody>
      <View style={styles.texts}>
        {title !== undefined && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
        <Text>{text}</Text>
      </View>
      {caution !== undefined && <StepNote kind="caution" message={caution} />}
      {action}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
});
