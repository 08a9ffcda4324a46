import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import type { ForwardAction } from '@/lib/domain/guides';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

interface GuideButtonsProps {
  forwardAction: ForwardAction;
  isBackDisabled: boolean;
  onBack: () => void;
  onForward: () => void;
}

export function GuideButtons({
  forwardAction,
  isBackDisabled,
  onBack,
  onForward,
}: GuideButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const backProps = { label: t('common.back'), isDisabled: isBackDisabled, onPress: onBack };
  return (
    <View style={styles.row}>
      {hasLargeText ? (
        <IconButton {...backProps} icon="chevronLeft" fill="surfaceRaised" size={BUTTON_HEIGHT} />
      ) : (
        <Button {...backProps} variant="secondary" style={styles.back} />
      )}
      <Button label={t(`guides.${forwardAction}`)} onPress={onForward} style={styles.forward} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  back: { minWidth: '29%' },
  forward: { flex: 1 },
});
