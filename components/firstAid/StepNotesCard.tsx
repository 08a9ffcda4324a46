import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';

import { STEP_CONTENT } from './stepContent';
import { StepNote } from './StepNote';
import { translateStep } from './translateStep';

interface StepNotesCardProps {
  step: GuideStep;
  isCompact: boolean;
}

/** The caution, tip and help link of a step, if it has any. */
export function StepNotesCard({ step, isCompact }: StepNotesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { caution, tip } = translateStep(step, t);
  const { helpLink } = STEP_CONTENT[step.id];
  const rowStyle = isCompact ? styles.compactRow : styles.row;

  if (!caution && !tip && !helpLink) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {caution && (
        <StepNote kind="caution" message={caution} isCompact={isCompact} style={rowStyle} />
      )}
      {tip && <StepNote kind="tip" message={tip} isCompact={isCompact} style={rowStyle} />}
      {helpLink && (
        <Touchable onPress={() => router.navigate(helpLink.href)} style={[styles.link, rowStyle]}>
          <Icon name="help" size={isCompact ? 18 : 22} />
          <Text
            variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
            color="accent"
            style={styles.linkLabel}
          >
            {t(`guides.links.${helpLink.labelKey}`)}
          </Text>
          <Icon name="chevronRight" size={16} color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs },
  row: { padding: SPACING.lg },
  compactRow: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  linkLabel: { flex: 1 },
});
