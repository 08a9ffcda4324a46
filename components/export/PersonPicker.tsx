import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Touchable } from '@/components/ui/Touchable';
import type { BiteSummary } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';

interface PersonPickerProps {
  bites: BiteSummary[];
  /** Null for the unnamed person. */
  selectedId: string | null;
  onSelect: (personId: string | null) => void;
}

export function PersonPicker({ bites, selectedId, onSelect }: PersonPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('report.export.biteScopes.person')}>
      <Card>
        {[...groupBy(bites, (bite) => bite.personId)].map(([personId, personBites]) => {
          const title = personBites[0].personName ?? t('report.unnamedPerson');
          const subtitle = formatRecordCount(t, personBites);
          const isSelected = personId === selectedId;
          return (
            <Touchable
              key={personId ?? ''}
              role="radio"
              aria-label={`${title}, ${subtitle}`}
              aria-checked={isSelected}
              onPress={() => onSelect(personId)}
            >
              <ListRow
                icon="person"
                title={title}
                subtitle={subtitle}
                accessory={<RadioIndicator isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}
