import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { selectRecentPlaces, type RecentPlace } from '@/lib/db/recentPlaceQueries';
import { useServiceQuery } from '@/lib/hooks/useServiceQuery';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import { formatRecentPlace } from '@/lib/i18n/formatRisk';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().shortcut}>
      <Icon name={icon} size={16} />
      <Text variant="secondaryStrong">{label}</Text>
    </Touchable>
  );
}

interface PlaceShortcutsProps {
  onSelectRecent: (place: RecentPlace) => void;
  onSelectOutside: () => void;
}

/** The places that need no search: those of the latest bites, and "Outside Germany". */
export function PlaceShortcuts({
  onSelectRecent,
  onSelectOutside,
}: PlaceShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: recentPlaces = [] } = useServiceQuery(['recentPlaces'], ({ database }) =>
    selectRecentPlaces(database),
  );
  return (
    <View style={styles.shortcuts}>
      {recentPlaces.map((place, index) => (
        <Shortcut
          key={index}
          icon="clock"
          label={formatRecentPlace(t, place)}
          onPress={() => onSelectRecent(place)}
        />
      ))}
      <Shortcut icon="globe" label={t('risk.form.outside')} onPress={onSelectOutside} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.sheet,
  },
}));
