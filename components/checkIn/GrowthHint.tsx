import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface GrowthHintProps {
  previousDiameterCm: number;
}

/** Only asks: a wider redness is never recorded as an expanding rash without the user's choice. */
export function GrowthHint({ previousDiameterCm }: GrowthHintProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiameter } = useFormatters();
  const title = t('checkIn.growth.title', { diameter: formatDiameter(previousDiameterCm) });
  const message = t('checkIn.growth.message');
  useAnnouncement(`${title}. ${message}`);
  return <Notice tone="yellow" icon="trend" title={title} message={message} />;
}
