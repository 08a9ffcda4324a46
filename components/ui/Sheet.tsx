import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { IconButton } from './IconButton';
import { SheetModal, type SheetProps } from './SheetModal';
import { Text } from './Text';

/** A bottom sheet as tall as its content. */
export function Sheet({ children, ...sheetState }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...sheetState}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </SheetModal>
  );
}

interface ListSheetProps extends SheetProps {
  title: string;
}

/** A tall bottom sheet whose child is a list that scrolls by itself. */
export function ListSheet({ title, children, ...sheetState }: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...sheetState}>
      <View style={[styles.sheet, styles.tallSheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={sheetState.onClose} />
        </View>
        {children}
      </View>
    </SheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { flexGrow: 20, flexShrink: 1, flexBasis: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
}));
