import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/layout';

const PHONE_NUMBERS = { outOfHours: '116117', emergency: '112' };

type PhoneService = keyof typeof PHONE_NUMBERS;

interface CallButtonsProps {
  /** The variant of the 116 117 button. Use `surface` on a tinted panel. */
  variant?: 'secondary' | 'surface';
}

export function CallButtons({ variant = 'secondary' }: CallButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [failedService, setFailedService] = useState<PhoneService | null>(null);

  function callService(service: PhoneService): void {
    setFailedService(null);
    Linking.openURL(`tel:${PHONE_NUMBERS[service]}`).catch(() => setFailedService(service));
  }

  return (
    <View style={styles.container}>
      <ButtonRow>
        <Button
          variant={variant}
          icon="phone"
          label={t('firstAid.call.outOfHours.label')}
          onPress={() => callService('outOfHours')}
        />
        <Button
          variant="danger"
          icon="phoneFilled"
          label={t('firstAid.call.emergency.label')}
          onPress={() => callService('emergency')}
        />
      </ButtonRow>
      {failedService && <FieldError message={t(`firstAid.call.${failedService}.error`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
