import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { RecordLabel } from '@/lib/backup/summarizeMerge';
import { useFormatters } from '@/lib/hooks/useFormatters';

const MAX_ROW_COUNT = 10;

interface RecordLabelListProps {
  labels: RecordLabel[];
  icon?: IconName;
}

export function RecordLabelList({ labels, icon }: RecordLabelListProps): ReactElement {
  const { t } = useTranslation();
  const { formatBiteTitle, formatDate } = useFormatters();
  const omittedCount = labels.length - MAX_ROW_COUNT;
  return (
    <>
      <Card>
        {labels.slice(0, MAX_ROW_COUNT).map((label) => (
          <ListRow
            key={label.id}
            icon={icon}
            title={formatBiteTitle(label)}
            subtitle={formatDate(label.time)}
          />
        ))}
      </Card>
      {omittedCount > 0 && (
        <Text variant="secondary" align="center">
          {t('backup.changes.more', { count: omittedCount })}
        </Text>
      )}
    </>
  );
}
