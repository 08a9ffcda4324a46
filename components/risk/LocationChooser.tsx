import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { RiskLocation } from '@/lib/hooks/useRiskLocation';

import { DistrictChoice } from './DistrictChoice';
import { LocateButton } from './LocateButton';
import { LookupStatus } from './LookupStatus';
import { PlaceShortcuts } from './PlaceShortcuts';

interface LocationChooserProps {
  riskLocation: RiskLocation;
  onOpenPicker: () => void;
}

/** The ways to give a bite its district. */
export function LocationChooser({
  riskLocation,
  onOpenPicker,
}: LocationChooserProps): ReactElement {
  const { t } = useTranslation();
  const { lookup, ambiguousResult, resolveAmbiguity, selectRecentPlace, selectOutside } =
    riskLocation;
  useAnnouncement(ambiguousResult ? t('risk.form.ambiguousTitle') : undefined);
  const searchButton = (
    <Button
      isCompact
      variant="secondary"
      icon="search"
      label={t(ambiguousResult ? 'risk.actions.pickAnother' : 'risk.actions.pick')}
      onPress={onOpenPicker}
    />
  );
  if (ambiguousResult) {
    return (
      <View style={styles.chooser}>
        <Notice
          tone="accent"
          icon="map"
          title={t('risk.form.ambiguousTitle')}
          message={t('risk.form.ambiguous')}
        />
        <DistrictChoice result={ambiguousResult} onSelect={resolveAmbiguity} />
        {searchButton}
      </View>
    );
  }
  return (
    <View style={styles.chooser}>
      {searchButton}
      <LocateButton lookup={lookup} />
      <LookupStatus state={lookup.state} />
      {lookup.state === 'idle' && (
        <Text variant="caption" color="textSecondary">
          {t('risk.form.hint')}
        </Text>
      )}
      <PlaceShortcuts onSelectRecent={selectRecentPlace} onSelectOutside={selectOutside} />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.sm },
});
