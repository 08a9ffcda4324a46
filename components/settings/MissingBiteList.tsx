import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getBiteTime } from '@/lib/domain/biteTimes';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BackupSummary } from '@/lib/services/restoreBackup';

const MAX_ROW_COUNT = 10;

interface MissingBiteListProps {
  bites: BackupSummary['missingBites'];
}

export function MissingBiteList({ bites }: MissingBiteListProps): ReactElement {
  const { t } = useTranslation();
  const { formatBiteTitle, formatDate } = useFormatters();
  const omittedCount = bites.length - MAX_ROW_COUNT;
  return (
    <Section title={t('backup.preview.missingBites')}>
      <Card>
        {bites.slice(0, MAX_ROW_COUNT).map((bite) => (
          <ListRow
            key={bite.id}
            icon="bandage"
            title={formatBiteTitle(bite)}
            subtitle={formatDate(getBiteTime(bite))}
          />
        ))}
      </Card>
      {omittedCount > 0 && (
        <Text color="textSecondary" align="center">
          {t('backup.preview.moreBites', { count: omittedCount })}
        </Text>
      )}
    </Section>
  );
}
