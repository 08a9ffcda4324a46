import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/layout';
import { useExternalLink } from '@/lib/hooks/useExternalLink';

const PHONE_URLS = { outOfHours: 'tel:116117', emergency: 'tel:112' };

interface CallButtonProps {
  service: keyof typeof PHONE_URLS;
  variant: 'secondary' | 'surface' | 'danger';
}

export function CallButton({ service, variant }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openLink, hasFailed } = useExternalLink(PHONE_URLS[service]);
  return (
    <View style={styles.container}>
      <Button
        variant={variant}
        icon="phoneFilled"
        label={t(`firstAid.call.${service}.label`)}
        onPress={openLink}
      />
      {hasFailed && <FieldError message={t(`firstAid.call.${service}.error`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
