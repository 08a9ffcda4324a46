import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { WORK_PURPOSES } from '@/constants/licences';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import type { LicensedWork } from '@/lib/licences';

interface LicenceListProps {
  works: LicensedWork[];
  onSelect: (work: LicensedWork) => void;
}

function AssetWorkCard({ works, onSelect }: LicenceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {WORK_PURPOSES.flatMap(({ purpose, icon }) =>
        works
          .filter((work) => work.purpose === purpose)
          .map((work) => (
            <ListRow
              key={work.name}
              icon={icon}
              title={t(`about.licences.purposes.${purpose}.title`)}
              subtitle={work.name}
              onPress={() => onSelect(work)}
            />
          )),
      )}
    </Card>
  );
}

/** The data, model, font and icons, followed by the software libraries. */
export function LicenceList({ works, onSelect }: LicenceListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const libraries = works.filter(({ purpose }) => purpose === undefined);

  return (
    <FlashList
      data={libraries}
      keyExtractor={({ name }) => name}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text color="textSecondary">{t('about.licences.introduction')}</Text>
          <AssetWorkCard works={works} onSelect={onSelect} />
          <Section title={t('about.licences.librariesSection')} />
        </View>
      }
      ItemSeparatorComponent={Separator}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === libraries.length - 1 && styles.lastRow,
          ]}
        >
          <ListRow title={item.name} subtitle={item.licence} onPress={() => onSelect(item)} />
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { borderCurve: 'continuous', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
