import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationScene } from '@/components/illustrations/states/LocationScene';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { IllustratedRow } from './IllustratedRow';

interface NoPlaceFoundProps {
  cause: 'postcode' | 'noMatch';
}

/** A row, because the keyboard would cover the text of a full `EmptyState`. */
export function NoPlaceFound({ cause }: NoPlaceFoundProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`risk.picker.${cause}.title`);
  useAnnouncement(title);
  return (
    <IllustratedRow
      illustration={<LocationScene />}
      title={title}
      text={t(`risk.picker.${cause}.message`)}
    />
  );
}
