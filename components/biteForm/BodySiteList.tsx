import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { CardBody } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import {
  BODY_SIDES,
  BODY_SITES,
  type BodyLocation,
  type BodySide,
  type BodySite,
} from '@/lib/domain/entities';

interface BodySiteListProps {
  location: BodyLocation | undefined;
  onSelect: (location: BodyLocation) => void;
}

/** The alternative to the figure. Another site or side removes the pin. */
export function BodySiteList({ location, onSelect }: BodySiteListProps): ReactElement {
  const { t } = useTranslation();

  function selectLocation(bodySite: BodySite, bodySide: BodySide | null): void {
    if (bodySite !== location?.bodySite || bodySide !== location.bodySide) {
      onSelect({ bodySite, bodySide, bodyPin: null });
    }
  }

  return (
    <CardBody>
      <ChipGroup
        label={t('biteForm.bodySite')}
        options={BODY_SITES.map((site) => ({ value: site, label: t(`terms.bodySites.${site}`) }))}
        value={location?.bodySite}
        onChange={(site) => selectLocation(site, location?.bodySide ?? null)}
      />
      {location && (
        <ChipGroup
          variant="segments"
          label={t('biteForm.bodySide')}
          options={[...BODY_SIDES, null].map((side) => ({
            value: side,
            label: t(`biteForm.sides.${side ?? 'none'}`),
          }))}
          value={location.bodySide}
          onChange={(side) => selectLocation(location.bodySite, side)}
        />
      )}
      <FormTextField
        name="bodySiteText"
        label={t('biteForm.bodySiteText')}
        placeholder={t('biteForm.bodySiteTextPlaceholder')}
      />
    </CardBody>
  );
}
