import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PlacePickerSheet } from '@/components/risk/PlacePickerSheet';
import { RiskActions } from '@/components/risk/RiskActions';
import { RiskIntro } from '@/components/risk/RiskIntro';
import { RiskOverview } from '@/components/risk/RiskOverview';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/components/ui/useSheet';
import { useRiskCheck } from '@/lib/hooks/useRiskCheck';

export default function RiskCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useLocalSearchParams<{ districtId?: string }>();
  const { lookup, result, hasStarted, needsExplanation } = useRiskCheck(districtId);
  const picker = useSheet();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The result and the lookup status are at the top, and must be in view when they change.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [result, lookup.state]);

  return (
    <Screen
      title={t('risk.title')}
      scrollRef={scrollRef}
      footer={
        <RiskActions lookup={lookup} hasResult={result !== null} onOpenPicker={picker.openSheet} />
      }
    >
      {needsExplanation && <RiskIntro />}
      {hasStarted && <RiskOverview lookup={lookup} result={result} />}
      <PlacePickerSheet {...picker.sheetState} onSelect={lookup.selectPlace} />
    </Screen>
  );
}
