import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DistrictPickerSheet } from '@/components/risk/DistrictPickerSheet';
import { RiskActions } from '@/components/risk/RiskActions';
import { RiskIntro } from '@/components/risk/RiskIntro';
import { RiskOverview } from '@/components/risk/RiskOverview';
import { Screen } from '@/components/ui/Screen';
import { useRiskCheck } from '@/lib/hooks/useRiskCheck';

export default function RiskCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useLocalSearchParams<{ districtId?: string }>();
  const { lookup, result, hasStarted, needsExplanation } = useRiskCheck(districtId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The result is at the top, and must be in view when it changes.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [result]);

  return (
    <Screen
      title={t('risk.title')}
      scrollRef={scrollRef}
      footer={
        <RiskActions
          lookup={lookup}
          hasResult={result !== null}
          onOpenPicker={() => setIsPickerVisible(true)}
        />
      }
    >
      {needsExplanation && <RiskIntro />}
      {hasStarted && <RiskOverview lookupState={lookup.state} result={result} />}
      <DistrictPickerSheet
        isVisible={isPickerVisible}
        onSelect={lookup.selectDistrict}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
