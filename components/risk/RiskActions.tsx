import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';

import { LocateButton } from './LocateButton';

interface RiskActionsProps {
  lookup: RiskLookup;
  hasResult: boolean;
  onOpenPicker: () => void;
}

/** The picker is always offered. While locating and after a failure, it is the main action. */
export function RiskActions({ lookup, hasResult, onOpenPicker }: RiskActionsProps): ReactElement {
  const { t } = useTranslation();
  if (hasResult) {
    return (
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('risk.actions.pickAnother')}
          onPress={onOpenPicker}
          style={styles.pickButton}
        />
        <IconButton
          icon="locate"
          label={t('risk.actions.locate')}
          size={BUTTON_HEIGHT}
          fill="surfaceRaised"
          onPress={lookup.startLocating}
        />
      </View>
    );
  }
  if (lookup.state === 'idle') {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('risk.actions.pick')} onPress={onOpenPicker} />
        <Button label={t('risk.actions.locate')} onPress={lookup.startLocating} />
      </ButtonRow>
    );
  }
  return (
    <>
      <LocateButton lookup={lookup} />
      <Button icon="search" label={t('risk.actions.pick')} onPress={onOpenPicker} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pickButton: { flex: 1 },
});
