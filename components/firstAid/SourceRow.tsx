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
  const { publisher, title, url, isSecondHand } = source;
  const { openLink, hasFailed } = useExternalLink(url);
  return (
    <>
      <ListRow
        title={publisher}
        subtitle={isSecondHand ? t('firstAid.sources.secondHand', { title }) : title}
        accessory={<Icon name="externalLink" size={18} color="textSecondary" />}
        onPress={openLink}
      />
      {hasFailed && (
        <CardBody>
          <FieldError message={t('firstAid.sources.linkError')} />
        </CardBody>
      )}
    </>
  );
}
