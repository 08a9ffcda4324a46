import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { getBittenAtKey } from '@/lib/i18n/messageKeys';

function RemovalTimeField(): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useDependencies();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BiteFormValues, 'removedAt'>({ name: 'removedAt' });
  if (value === null) {
    return (
      <ListRow
        title={t('biteForm.addRemovalTime')}
        accessory={<Icon name="add" size={22} />}
        onPress={() => onChange(getCurrentTime())}
      />
    );
  }
  return (
    <FieldAnchor ref={ref}>
      <CardBody style={styles.clearableField}>
        <View style={styles.labelRow}>
          <Text variant="secondaryStrong">{t('terms.removed')}</Text>
          <TextButton
            label={t('biteForm.clear')}
            accessibilityLabel={t('biteForm.clearRemovalTime')}
            onPress={() => onChange(null)}
          />
        </View>
        <DateTimeInput
          label={t('terms.removed')}
          value={value}
          error={fieldState.error}
          onChange={onChange}
        />
      </CardBody>
    </FieldAnchor>
  );
}

export function BiteTimeFields(): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BiteFormValues, 'bittenAt'>({
    name: 'bittenAt',
    rules: { deps: ['removedAt'] },
  });
  const { field: unknownField } = useController<BiteFormValues, 'isBiteTimeUnknown'>({
    name: 'isBiteTimeUnknown',
  });
  const label = t(getBittenAtKey({ isBiteTimeUnknown: unknownField.value }));
  return (
    <Card>
      <CardHeader icon="calendar" title={t('biteForm.when')} />
      <FieldAnchor ref={ref}>
        <CardBody>
          <Text variant="secondaryStrong">{label}</Text>
          <DateTimeInput label={label} value={value} error={fieldState.error} onChange={onChange} />
        </CardBody>
      </FieldAnchor>
      <SwitchRow
        title={t('biteForm.biteTimeUnknown')}
        value={unknownField.value}
        onChange={unknownField.onChange}
      />
      <RemovalTimeField />
    </Card>
  );
}

const styles = StyleSheet.create({
  clearableField: { gap: 0, paddingTop: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
