import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { DoctorVisit } from '@/lib/domain/entities';
import type { RecordedTime } from '@/lib/domain/recordedTime';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface TimelineRowProps {
  icon: ReactElement;
  title: string;
  entry: RecordedTime & { note: string };
  lines?: string[];
  editorHref: Href;
}

export function TimelineRow({
  icon,
  title,
  entry,
  lines = [],
  editorHref,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Touchable
      accessibilityHint={t('biteDetail.editEntryHint')}
      onPress={() => router.navigate(editorHref)}
      style={styles.row}
    >
      {icon}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatDateTime(entry)}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="secondary">
            {line}
          </Text>
        ))}
        {entry.note !== '' && (
          <Text variant="secondary" color="textSecondary">
            {entry.note}
          </Text>
        )}
      </View>
      <Icon name="edit" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface DoctorVisitRowProps {
  visit: DoctorVisit;
}

export function DoctorVisitRow({ visit }: DoctorVisitRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TimelineRow
      icon={<Icon name="doctor" size={22} />}
      title={t('doctorVisit.title')}
      entry={visit}
      editorHref={{ pathname: '/doctor-visit', params: { visitId: visit.id } }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
