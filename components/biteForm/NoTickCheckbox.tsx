import { useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { BiteFormValues } from '@/lib/domain/biteSchema';

export function NoTickCheckbox(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<BiteFormValues>();
  const timeBasis = useWatch({ control, name: 'timeBasis' });
  const previousBasisRef = useRef<BiteFormValues['timeBasis']>('found');
  const isChecked = timeBasis === 'noticed';

  function toggleTimeBasis(): void {
    setValue('timeBasis', isChecked ? previousBasisRef.current : 'noticed', { shouldDirty: true });
    previousBasisRef.current = timeBasis;
    clearErrors('removedAt');
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('terms.noTickSeen')}
      aria-checked={isChecked}
      onPress={toggleTimeBasis}
      style={styles.checkbox}
    >
      <RadioIndicator isSelected={isChecked} />
      <Text variant="secondaryStrong" color={isChecked ? 'accent' : 'textSecondary'}>
        {t('terms.noTickSeen')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
});
