import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';

import { STEP_CONTENT } from './stepContent';
import { StepLink } from './StepLink';
import { StepNote } from './StepNote';
import { translateStep } from './translateStep';

interface StepNotesCardProps {
  step: GuideStep;
  answers: GuideAnswers;
  isCompact: boolean;
}

/** The caution, tip and links of a step, if it has any. */
export function StepNotesCard({
  step,
  answers,
  isCompact,
}: StepNotesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { caution, tip } = translateStep(step, t);
  const { linkIds } = STEP_CONTENT[step.id];
  const rowProps = { isCompact, style: isCompact ? styles.compactRow : styles.row };

  if (!caution && !tip && !linkIds) {
    return null;
  }
  return (
    <Card>
      {caution && <StepNote kind="caution" message={caution} {...rowProps} />}
      {tip && <StepNote kind="tip" message={tip} {...rowProps} />}
      {linkIds?.map((linkId) => (
        <StepLink key={linkId} linkId={linkId} answers={answers} {...rowProps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactRow: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
