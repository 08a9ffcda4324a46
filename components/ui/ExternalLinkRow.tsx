import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useExternalLink } from '@/lib/hooks/useExternalLink';

interface ExternalLinkRowProps {
  title: string;
  subtitle: string;
  url: string;
}

export function ExternalLinkRow({ title, subtitle, url }: ExternalLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { openLink, hasFailed } = useExternalLink(url);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessory={<Icon name="externalLink" size={18} color="textSecondary" />}
        onPress={openLink}
      />
      {hasFailed && (
        <CardBody>
          <FieldError message={t('common.linkError')} />
        </CardBody>
      )}
    </>
  );
}
