import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

import { CollapsibleFields, useExpansion } from './CollapsibleFields';

interface SummaryRowProps {
  title: string;
  /** Empty while nothing is entered. */
  summary: string;
  placeholder?: string;
  hasError?: boolean;
  children: ReactNode;
}

/** A row that states its value and opens its fields. */
export function SummaryRow({
  title,
  summary,
  placeholder = '',
  hasError = false,
  children,
}: SummaryRowProps): ReactElement {
  const { isExpanded, toggleExpansion } = useExpansion(false, hasError);
  const valueText = summary || placeholder;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${valueText}`}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.row}
      >
        <Text variant="bodyStrong">{title}</Text>
        <Text
          variant={summary ? 'bodyStrong' : 'secondary'}
          color={summary ? 'accent' : 'textSecondary'}
        >
          {valueText}
        </Text>
      </Touchable>
      <CollapsibleFields isExpanded={isExpanded}>
        <CardBody style={styles.fields}>{children}</CardBody>
      </CollapsibleFields>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  fields: { paddingTop: 0 },
});
