import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AftercareTopics } from '@/components/firstAid/AftercareTopics';
import { EmergencyLink } from '@/components/firstAid/EmergencyLink';
import { RemovalTopics } from '@/components/firstAid/RemovalTopics';
import { WarningSignTopics } from '@/components/firstAid/WarningSignTopics';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/TabScreen';

const SECTION_IDS = ['removal', 'aftercare', 'warningSigns'] as const;

export default function FirstAidScreen(): ReactElement {
  const { t } = useTranslation();
  // A route parameter instead of state, so that every link to `/first-aid` shows the removal guides.
  const { section } = useLocalSearchParams<{ section?: string }>();
  const sectionId = SECTION_IDS.find((id) => id === section) ?? 'removal';
  return (
    <TabScreen title={t('common.tabs.firstAid')} titleAccessory={<EmergencyLink />}>
      <ChipGroup
        variant="segments"
        label={t('firstAid.sectionsLabel')}
        options={SECTION_IDS.map((id) => ({ value: id, label: t(`firstAid.sections.${id}`) }))}
        value={sectionId}
        onChange={(id) => router.setParams({ section: id })}
      />
      {sectionId === 'removal' && <RemovalTopics />}
      {sectionId === 'aftercare' && <AftercareTopics />}
      {sectionId === 'warningSigns' && <WarningSignTopics />}
      <Card>
        <ListRow
          icon="sources"
          title={t('firstAid.sources.title')}
          subtitle={t('firstAid.disclaimer')}
          onPress={() => router.navigate('/help/sources')}
        />
      </Card>
    </TabScreen>
  );
}
