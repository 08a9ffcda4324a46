import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import appIcon from '@/assets/icons/icon.png';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

const ICON_SIZE = 88;

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <View>
        <Text role="heading" variant="title" align="center">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('about.tagline')}
        </Text>
      </View>
      <Pill label={t('about.version', { version: Constants.expoConfig?.version })} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: 20,
  },
}));
