import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReadErrorCause, RetryButton } from '@/components/states/ReadErrorState';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';

import { DeleteDataRow } from './DeleteDataRow';

interface RecoverySectionProps {
  error: Error;
}

/** Replaces the settings while the journal cannot be read. */
export function RecoverySection({ error }: RecoverySectionProps): ReactElement {
  const { t } = useTranslation();
  const cause = getReadErrorCause(error);
  return (
    <>
      <Notice
        tone="yellow"
        icon="warningFilled"
        title={t(`states.${cause}.title`)}
        message={t(`states.${cause}.message`)}
      >
        {cause === 'readError' && <RetryButton isCompact />}
      </Notice>
      <Card>
        {cause === 'readError' && (
          <ListRow
            icon="restore"
            title={t('backup.restore.title')}
            subtitle={t('backup.restore.subtitle')}
            onPress={() => router.navigate('/data/restore')}
          />
        )}
        <DeleteDataRow />
      </Card>
    </>
  );
}
