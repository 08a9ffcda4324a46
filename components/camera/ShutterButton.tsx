import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

interface ShutterButtonProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, isBusy, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 78,
    height: 78,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.text,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
