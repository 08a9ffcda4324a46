import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodySiteThumbnail } from '@/components/illustrations/body/BodySiteThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getBiteTime } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import { UNNAMED_PERSON_KEY } from '@/lib/domain/personSchema';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

const THUMBNAIL_SIZE = 80;

interface BiteHeadingProps {
  bite: BiteDetail;
}

/** The site and date, and the name, which opens the person. */
export function BiteHeading({ bite }: BiteHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatBodySite, formatDate } = useFormatters();
  const hasExtraLargeText = useHasExtraLargeText();
  const name = bite.personName ?? t('people.addName');
  const personId = bite.personId ?? UNNAMED_PERSON_KEY;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {formatBodySite(bite)}
        </Text>
        <Text color="textSecondary">
          {t(`terms.biteDates.${bite.timeBasis}`, { date: formatDate(getBiteTime(bite)) })}
        </Text>
        <Touchable
          aria-label={name}
          accessibilityHint={t('people.editHint')}
          onPress={() => router.navigate({ pathname: '/people/[personId]', params: { personId } })}
          style={styles.person}
        >
          <Icon name="person" size={16} />
          <Text variant="bodyStrong" color="accent">
            {name}
          </Text>
        </Touchable>
      </View>
      {!hasExtraLargeText && (
        <Thumbnail>
          <BodySiteThumbnail location={bite} size={THUMBNAIL_SIZE} />
        </Thumbnail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  // The negative margins offset the height that the touch target adds to the line.
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
