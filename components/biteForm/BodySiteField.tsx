import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExpansion } from '@/components/form/CollapsibleFields';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { BodySiteFigure } from '@/components/illustrations/body/BodySiteFigure';
import { Card, CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { BODY_VIEWS, type BodyLocation } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

import { BodySiteList } from './BodySiteList';
import { NoTickCheckbox } from './NoTickCheckbox';

/** Two figures of this height fit into a card on a screen of 320 points. */
const FIGURE_HEIGHT = 260;

export function BodySiteField(): ReactElement {
  const { t } = useTranslation();
  const { formatBodySite } = useFormatters();
  const { control, getValues, setValue } = useFormContext<BiteFormValues>();
  const {
    field: { ref, value: bodySite, onChange },
    fieldState,
    formState,
  } = useController({ control, name: 'bodySite' });
  const [bodySide, bodyPin, timeBasis] = useWatch({
    control,
    name: ['bodySide', 'bodyPin', 'timeBasis'],
  });
  const errorMessage = useValidationMessage(fieldState.error);
  const { isExpanded, toggleExpansion } = useExpansion(
    getValues('bodySiteText') !== '',
    'bodySiteText' in formState.errors,
  );
  const location = bodySite === null ? undefined : { bodySite, bodySide, bodyPin };

  function setLocation(newLocation: BodyLocation): void {
    setValue('bodySide', newLocation.bodySide, { shouldDirty: true });
    setValue('bodyPin', newLocation.bodyPin, { shouldDirty: true });
    onChange(newLocation.bodySite);
  }

  return (
    <FieldAnchor ref={ref}>
      <Card>
        <CardBody style={styles.body}>
          <View style={styles.row}>
            <Text role="heading" variant="bodyStrong" style={styles.rowText}>
              {t(timeBasis === 'noticed' ? 'biteForm.tapRash' : 'biteForm.tapTick')}
            </Text>
            <NoTickCheckbox />
          </View>
          <FieldError message={errorMessage} />
          <View style={styles.figures}>
            {BODY_VIEWS.map((view) => (
              <BodySiteFigure
                key={view}
                view={view}
                height={FIGURE_HEIGHT}
                location={location}
                onSelect={setLocation}
              />
            ))}
          </View>
          <View style={styles.row}>
            <Text variant="button" style={styles.rowText}>
              {location && formatBodySite(location)}
            </Text>
            <TextButton
              label={t(isExpanded ? 'biteForm.hideList' : 'biteForm.showList')}
              onPress={toggleExpansion}
            />
          </View>
        </CardBody>
        {isExpanded && <BodySiteList location={location} onSelect={setLocation} />}
      </Card>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  rowText: { paddingVertical: 10 },
  figures: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
