import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

/** Opens the signs that need 112. It does not start a call. */
export function EmergencyLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('firstAid.emergency.link');
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate('/help/doctor')}
      style={styles.link}
    >
      <Icon name="warningFilled" size={16} color="red" />
      <Text variant="secondaryStrong" color="red">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.redSoft,
  },
}));
