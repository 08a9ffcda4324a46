import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { MedicalSource } from '@/constants/medicalSources';
import { useExternalLink } from '@/lib/hooks/useExternalLink';

interface SourceRowProps {
  source: MedicalSource;
}

export function SourceRow({ source }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl, failedUrl } = useExternalLink();
  const { publisher, title, url, isSecondHand } = source;
  return (
    <>
      <ListRow
        title={title}
        subtitle={isSecondHand ? t('firstAid.sources.secondHand', { publisher }) : publisher}
        accessory={<Icon name="externalLink" size={18} color="textSecondary" />}
        onPress={() => openUrl(url)}
      />
      {failedUrl !== null && (
        <CardBody>
          <FieldError message={t('firstAid.sources.linkError')} />
        </CardBody>
      )}
    </>
  );
}
