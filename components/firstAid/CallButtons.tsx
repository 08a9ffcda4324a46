import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/layout';
import { useExternalLink } from '@/lib/hooks/useExternalLink';

const OUT_OF_HOURS_URL = 'tel:116117';
const EMERGENCY_URL = 'tel:112';

interface CallButtonsProps {
  /** The variant of the 116 117 button. Use `surface` on a tinted panel. */
  variant?: 'secondary' | 'surface';
}

export function CallButtons({ variant = 'secondary' }: CallButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl, failedUrl } = useExternalLink();

  return (
    <View style={styles.container}>
      <ButtonRow>
        <Button
          variant={variant}
          icon="phone"
          label={t('firstAid.call.outOfHours.label')}
          onPress={() => openUrl(OUT_OF_HOURS_URL)}
        />
        <Button
          variant="danger"
          icon="phoneFilled"
          label={t('firstAid.call.emergency.label')}
          onPress={() => openUrl(EMERGENCY_URL)}
        />
      </ButtonRow>
      {failedUrl === OUT_OF_HOURS_URL && (
        <FieldError message={t('firstAid.call.outOfHours.error')} />
      )}
      {failedUrl === EMERGENCY_URL && <FieldError message={t('firstAid.call.emergency.error')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
