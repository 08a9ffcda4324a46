import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollapsibleFields, useExpansion } from '@/components/form/CollapsibleFields';
import { PhotoField } from '@/components/form/PhotoField';
import { useRecordForm } from '@/components/form/RecordFormContext';
import { Card, CardBody } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Bite } from '@/lib/domain/entities';
import { MAX_CHECK_IN_PHOTO_COUNT } from '@/lib/domain/limits';
import { isRashRecord } from '@/lib/domain/rashRecords';
import {
  getRednessWidth,
  hasUnreportedGrowth,
  listPresentCodes,
} from '@/lib/domain/symptomAnswers';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { GrowthHint } from './GrowthHint';
import { SymptomField } from './SymptomField';

const BADGE_SIZE = 28;

interface BiteAnswerRowProps {
  bite: Bite;
  /** The number of its pin. */
  number: number;
  subtitle: string;
  /** 0 when the previous check-in measured nothing. */
  previousDiameterCm: number;
  isInitiallyExpanded: boolean;
  canLeaveOut: boolean;
}

/** Expands to the skin symptoms and photos of `bite`. A tap on a row that is left out includes it. */
export function BiteAnswerRow({
  bite,
  number,
  subtitle,
  previousDiameterCm,
  isInitiallyExpanded,
  canLeaveOut,
}: BiteAnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBodySite } = useFormatters();
  const { saveError } = useRecordForm();
  const { control } = useFormContext<CheckInFormValues>();
  const path = `bites.${bite.id}` as const;
  const {
    field: { value: isIncluded, onChange: setIsIncluded },
  } = useController({ control, name: `${path}.isIncluded`, rules: { deps: ['at'] } });
  const { symptoms, photos } = useWatch({ control, name: path });
  const { errors } = useFormState({ control, name: path });
  const hasPhotos = photos.length > 0;
  const { isExpanded, toggleExpansion } = useExpansion(
    isInitiallyExpanded || hasPhotos,
    errors.bites?.[bite.id] !== undefined || (hasPhotos && saveError !== null),
  );

  const title = formatBodySite(bite);
  const inputTexts = [
    ...listPresentCodes(symptoms).map((code) => t(`terms.symptoms.${code}`)),
    ...(hasPhotos ? [t('checkIn.photoCount', { count: photos.length })] : []),
  ];
  const leftOutText = t(inputTexts.length > 0 ? 'checkIn.leftOutWithInput' : 'checkIn.leftOut');
  const status = isIncluded ? inputTexts.join(', ') : leftOutText;
  const isOpen = isIncluded && isExpanded;
  const chevron = isExpanded ? 'chevronUp' : 'chevronDown';
  return (
    <>
      <Touchable
        aria-label={[number, title, subtitle, status].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={isIncluded ? toggleExpansion : () => setIsIncluded(true)}
        style={styles.row}
      >
        <View style={[styles.badge, !isIncluded && styles.leftOutBadge]}>
          <Text
            variant="secondaryStrong"
            color={isIncluded ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {number}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
          {!isOpen && status !== '' && (
            <Text variant="secondaryStrong" color="accent">
              {status}
            </Text>
          )}
        </View>
        <Icon name={isIncluded ? chevron : 'add'} size={18} color="textSecondary" />
      </Touchable>
      <CollapsibleFields isExpanded={isOpen}>
        <Separator />
        <Card>
          <SymptomField code="redness" path={`${path}.symptoms`}>
            {hasUnreportedGrowth(symptoms, previousDiameterCm) && (
              <GrowthHint previousDiameterCm={previousDiameterCm} />
            )}
          </SymptomField>
          <SymptomField
            code="expanding_rash"
            path={`${path}.symptoms`}
            initialDetail={getRednessWidth(symptoms)}
          />
          <SymptomField code="swelling" path={`${path}.symptoms`} />
          <CardBody>
            <PhotoField name={`${path}.photos`} maxCount={MAX_CHECK_IN_PHOTO_COUNT} />
          </CardBody>
          {canLeaveOut && (
            <TextButton
              label={t(isRashRecord(bite) ? 'checkIn.leaveOutRash' : 'checkIn.leaveOut')}
              onPress={() => setIsIncluded(false)}
            />
          )}
        </Card>
      </CollapsibleFields>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  leftOutBadge: { backgroundColor: colors.surfaceRaised },
  texts: { flex: 1 },
}));
