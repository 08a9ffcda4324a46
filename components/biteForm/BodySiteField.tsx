import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FormTextField } from '@/components/form/FormTextField';
import { BodySiteFigure } from '@/components/illustrations/body/BodySiteFigure';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { BODY_SITES } from '@/lib/domain/entities';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

const FIGURE_VIEWS = ['front', 'back'] as const;

export function BodySiteField(): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BiteFormValues, 'bodySite'>({ name: 'bodySite' });
  const errorMessage = useValidationMessage(fieldState.error);
  return (
    <FieldAnchor ref={ref}>
      <Card>
        <CardHeader icon="body" title={t('biteForm.bodySite')} />
        <CardBody>
          <FieldError message={errorMessage} />
          <View aria-hidden style={styles.figures}>
            {FIGURE_VIEWS.map((view) => (
              <View key={view} style={styles.figure}>
                <BodySiteFigure view={view} selectedSite={value ?? undefined} onSelect={onChange} />
                <Text variant="caption" color="textSecondary" align="center">
                  {t(`biteForm.${view}`)}
                </Text>
              </View>
            ))}
          </View>
          <ChipGroup
            label={t('biteForm.bodySite')}
            options={BODY_SITES.map((site) => ({
              value: site,
              label: t(`terms.bodySites.${site}`),
            }))}
            value={value}
            onChange={onChange}
          />
          <FormTextField
            name="bodySiteText"
            label={t('biteForm.bodySiteText')}
            placeholder={t('biteForm.bodySiteTextPlaceholder')}
          />
        </CardBody>
      </Card>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  figure: { flex: 1, maxWidth: 144 },
});
