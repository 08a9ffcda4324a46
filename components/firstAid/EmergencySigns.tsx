import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

import { BulletList } from './BulletList';

export function EmergencySigns(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.title}>
        <Icon name="warningFilled" size={18} color="red" />
        <Text role="heading" variant="bodyStrong">
          {t('firstAid.emergency.title')}
        </Text>
      </View>
      <BulletList
        items={t('firstAid.emergency.signs', { returnObjects: true })}
        bulletColor="red"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
