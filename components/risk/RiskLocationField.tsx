import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { isStatusAmbiguous, toBiteLocation, type RiskResult } from '@/lib/domain/risk/riskResult';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useRiskLookup } from '@/lib/hooks/useRiskLookup';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import { describeStoredRisk, formatResult } from '@/lib/i18n/formatRisk';

import { DistrictPickerSheet } from './DistrictPickerSheet';
import { LocateButton } from './LocateButton';
import { LookupStatus } from './LookupStatus';
import { ResultNotes } from './ResultNotes';
import { RiskCaveat } from './RiskCaveat';

/**
 * Sets the bite form's `location` from the device position or from a picked district. A bite does not
 * store the accuracy, so an ambiguous status is not accepted.
 */
export function RiskLocationField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: location, onChange },
  } = useController<BiteFormValues, 'location'>({ name: 'location' });
  const [result, setResult] = useState<RiskResult | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const description = describeStoredRisk(t, location);
  const ambiguityMessage =
    result && isStatusAmbiguous(result) ? t('risk.form.ambiguous') : undefined;
  useAnnouncement(ambiguityMessage ?? (result ? formatResult(t, result) : undefined));

  function changeResult(newResult: RiskResult | null): void {
    setResult(newResult);
    onChange(
      newResult && !isStatusAmbiguous(newResult) ? toBiteLocation(newResult) : UNKNOWN_LOCATION,
    );
  }

  const lookup = useRiskLookup(changeResult);
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{t('risk.form.label')}</Text>
      {description && (
        <View style={styles.selection}>
          <ListRow
            {...description}
            accessory={
              <IconButton
                icon="close"
                label={t('risk.form.remove')}
                onPress={() => changeResult(null)}
              />
            }
          />
          {location.riskStatus === 'no_risk' && <RiskCaveat status="no_risk" />}
        </View>
      )}
      <LookupStatus state={lookup.state} />
      {ambiguityMessage !== undefined && (
        <Notice tone="yellow" icon="warningFilled" message={ambiguityMessage} />
      )}
      {result && ambiguityMessage === undefined && <ResultNotes result={result} />}
      {location.riskStatus === 'unknown' && (
        <>
          <LocateButton lookup={lookup} />
          <Button
            isCompact
            variant="secondary"
            icon="search"
            label={t('risk.actions.pick')}
            onPress={() => setIsPickerVisible(true)}
          />
          <Text variant="caption" color="textSecondary">
            {t('risk.form.hint')}
          </Text>
        </>
      )}
      <DistrictPickerSheet
        isVisible={isPickerVisible}
        onSelect={lookup.selectDistrict}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  selection: { borderRadius: RADIUS.thumbnail, backgroundColor: colors.surfaceRaised },
}));
