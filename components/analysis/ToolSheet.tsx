import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolCards } from '@/components/firstAid/ToolCards';
import { TopicCard } from '@/components/firstAid/TopicCard';
import { FingernailScene } from '@/components/illustrations/firstAid/NoToolScenes';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/components/ui/useSheet';
import { SPACING } from '@/constants/layout';
import type { ToolId } from '@/lib/domain/guides';

interface ToolSheetProps {
  sheet: SheetControls;
  /** Returns the `draftId` of the values that the guide passes on to "Record this bite". */
  getDraftId: () => string;
}

/** Asks for the tool at hand, and opens its guide above the current screen. */
export function ToolSheet({
  sheet: { sheetState, closeSheet },
  getDraftId,
}: ToolSheetProps): ReactElement {
  const { t } = useTranslation();

  function openGuide(guideId: ToolId): void {
    router.navigate({ pathname: '/guide/[guideId]', params: { guideId, draftId: getDraftId() } });
  }

  function openNoToolPage(): void {
    router.navigate({ pathname: '/help/no-tool', params: { draftId: getDraftId() } });
  }

  return (
    <Sheet {...sheetState}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('analysis.nextSteps.chooseTool')}
        </Text>
        <IconButton icon="close" label={t('common.cancel')} onPress={sheetState.onClose} />
      </View>
      <View style={styles.tools}>
        <ToolCards onSelect={(guideId) => closeSheet(() => openGuide(guideId))} />
        <TopicCard
          Illustration={FingernailScene}
          title={t('firstAid.noTool.title')}
          summary={t('firstAid.noTool.summary')}
          onPress={() => closeSheet(openNoToolPage)}
        />
      </View>
    </Sheet>
  );
}

// The negative margins offset the padding of the controls, which aligns their content with the sheet's.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  tools: { marginHorizontal: -SPACING.sm },
});
